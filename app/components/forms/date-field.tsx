import type { CalendarDate } from '@kitwarden/contract/dates';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useFormatters } from '../../hooks/use-formatters';
import { promptWithSheet } from '../../store/sheet-store';
import { type DateRange, DateSheet } from '../sheets/date-sheet';
import type { FieldBinding } from './field-frame';
import { SelectPill } from './select-pill';

interface DateFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output, CalendarDate | null>, DateRange {
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional = false,
  ...range
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { formatDate } = useFormatters();
  const date: CalendarDate | null = field.value;

  async function pickDate(): Promise<void> {
    const choice = await promptWithSheet<{ date: CalendarDate | null }>(
      onAnswer => (
        <DateSheet
          {...range}
          title={label}
          date={date}
          canClear={isOptional && date !== null}
          onPick={onAnswer}
        />
      ),
    );
    if (choice) {
      field.onChange(choice.date);
    }
  }

  return (
    <SelectPill
      label={label}
      valueText={date && formatDate(date)}
      icon="calendar"
      error={fieldState.error?.message}
      onPress={pickDate}
    />
  );
}
