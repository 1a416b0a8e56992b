import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type PickerOptions, pickOption } from '../sheets/picker-sheet';
import type { FieldBinding } from './field-frame';
import { SelectPill } from './select-pill';

type PickerFieldProps<
  Values extends FieldValues,
  Output,
  Value extends string,
> = FieldBinding<Values, Output, string> & Omit<PickerOptions<Value>, 'value'>;

export function PickerField<
  Values extends FieldValues,
  Output,
  Value extends string,
>({
  control,
  name,
  ...picker
}: PickerFieldProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control, name });
  const value: Value = field.value;

  async function pickValue(): Promise<void> {
    field.onChange((await pickOption({ ...picker, value })) ?? value);
  }

  return (
    <SelectPill
      label={picker.label}
      valueText={picker.getOptionLabel(value)}
      icon="chevron-down"
      onPress={pickValue}
    />
  );
}
