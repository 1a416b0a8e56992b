import { KNOWN_MANUFACTURERS } from '@kitwarden/contract/manufacturers';
import { foldText } from '@kitwarden/contract/text';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../common/chip';
import { ChipRow } from '../common/chip-row';
import { TextField, type TextFieldProps } from './text-field';

const MAX_SUGGESTIONS = 4;

function suggestManufacturers(text: string): string[] {
  const prefix = foldText(text.trim());
  return KNOWN_MANUFACTURERS.filter(
    name => prefix !== '' && name !== text && foldText(name).startsWith(prefix),
  ).slice(0, MAX_SUGGESTIONS);
}

export function ManufacturerField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  const { field } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  return (
    <View>
      <TextField {...fieldProps} autoCapitalize="words" autoCorrect={false} />
      <ChipRow>
        {suggestManufacturers(field.value).map(name => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </ChipRow>
    </View>
  );
}
