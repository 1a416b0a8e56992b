import { type CalendarDate, countDaysBetween } from '@kitwarden/contract/dates';
import type { Item } from '@kitwarden/contract/items';
import { getWarrantyState } from '@kitwarden/contract/warranty';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../store/today-store';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { Meter } from '../common/meter';

const APPEARANCES = {
  valid: { icon: 'shield', color: 'accent' },
  expiring: { icon: 'hourglass-half', color: 'warning' },
  expired: { icon: 'hourglass-end', color: 'secondaryText' },
} as const;

function WarrantyRow({
  start,
  end,
}: {
  start: CalendarDate | null;
  end: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { kind, daysRemaining } = getWarrantyState(end, useToday());
  const appearance = APPEARANCES[kind];
  const date = formatDate(end);

  if (kind === 'expired') {
    return (
      <AccentRow
        {...appearance}
        label={t('warranty.ended', { date })}
        value={t('warranty.expired')}
      />
    );
  }
  const remainingText =
    daysRemaining === 0
      ? t('warranty.lastDay')
      : t('warranty.daysLeft', { count: daysRemaining });
  const totalDays = start ? countDaysBetween(start, end) : 0;
  return (
    <AccentRow
      {...appearance}
      label={t('warranty.ends', { date })}
      value={joinDetails(
        kind === 'expiring' && t('warranty.expiring'),
        remainingText,
      )}
    >
      {totalDays > 0 && (
        <Meter
          label={t('warranty.elapsed')}
          fraction={clamp(1 - daysRemaining / totalDays, 0, 1)}
          color={appearance.color}
        />
      )}
    </AccentRow>
  );
}

export function WarrantyBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { purchaseDate, warrantyEnd, warrantyNotes } = item;
  return (
    <Block
      title={t('warranty.title')}
      note={warrantyEnd === null && t('warranty.none')}
    >
      {warrantyEnd !== null && (
        <WarrantyRow start={purchaseDate} end={warrantyEnd} />
      )}
      <AccentRow
        icon="note-sticky"
        label={t('fields.warrantyNotes')}
        value={warrantyNotes}
      />
    </Block>
  );
}
