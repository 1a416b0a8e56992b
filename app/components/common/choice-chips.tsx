import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Chip } from './chip';
import { ChipRow } from './chip-row';

interface ChoiceChipsProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: NoInfer<Value> | null;
  onChange: (option: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  hidesLabel,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View>
      {!hidesLabel && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={String(option)}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
