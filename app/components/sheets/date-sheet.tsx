import { type CalendarDate, getLocalDate } from '@kitwarden/contract/dates';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-ui-datepicker';
import { usePreference } from '../../store/app-context';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { TEXT_VARIANTS } from '../../theme/typography';
import { PillButton } from '../common/pill-button';
import { CALENDAR_PARTS } from './calendar-parts';
import { Sheet } from './sheet';

export interface DateRange {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

interface DateSheetProps extends DateRange {
  title: string;
  date: CalendarDate | null;
  canClear: boolean;
  onPick: (choice: { date: CalendarDate | null }) => void;
}

export function DateSheet({
  title,
  date,
  minDate,
  maxDate,
  canClear,
  onPick,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const [language] = usePreference('language');
  const colors = useColors();

  const selectorLabel = { ...TEXT_VARIANTS.button, color: colors.accent };
  const target = {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const selected = {
    backgroundColor: colors.primaryFill,
    borderRadius: RADIUS.pill,
  };

  return (
    <Sheet
      title={title}
      footer={
        canClear && (
          <PillButton
            label={t('common.clearDate')}
            variant="outlined"
            onPress={() => onPick({ date: null })}
          />
        )
      }
    >
      <DateTimePicker
        mode="single"
        locale={language}
        firstDayOfWeek={1}
        date={date ?? undefined}
        minDate={minDate}
        maxDate={maxDate}
        // The picker returns local midnight, which in UTC can be the day before.
        onChange={picked =>
          onPick({ date: getLocalDate(dayjs(picked.date).toDate()) })
        }
        components={CALENDAR_PARTS}
        styles={{
          button_prev: target,
          button_next: target,
          month_selector: target,
          year_selector: target,
          month_selector_label: selectorLabel,
          year_selector_label: selectorLabel,
          today: { backgroundColor: colors.surface, borderRadius: RADIUS.pill },
          disabled: { opacity: 0.3 },
          selected,
          selected_month: selected,
          selected_year: selected,
        }}
      />
    </Sheet>
  );
}
