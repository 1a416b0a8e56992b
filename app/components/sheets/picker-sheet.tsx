import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { promptWithSheet } from '../../store/sheet-store';
import { FIELD_HEIGHT, GAP, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { FONTS } from '../../theme/typography';
import { PillButton } from '../common/pill-button';
import { Sheet } from './sheet';

export interface PickerOptions<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
}

function PickerSheet<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onPick,
}: PickerOptions<Value> & { onPick: (value: Value) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  const textStyle = [styles.text, { color: colors.text }];
  return (
    <Sheet
      title={label}
      footer={
        <PillButton
          label={t('common.done')}
          onPress={() => onPick(selectedValue)}
        />
      }
    >
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedValue}
        onValueChange={setSelectedValue}
        itemStyle={textStyle}
        style={[styles.picker, textStyle, { backgroundColor: colors.surface }]}
      >
        {options.map(option => (
          <Picker.Item
            key={option}
            value={option}
            label={getOptionLabel(option)}
          />
        ))}
      </Picker>
    </Sheet>
  );
}

/** Resolves to null if the sheet is dismissed. */
export function pickOption<Value extends string>(
  options: PickerOptions<Value>,
): Promise<Value | null> {
  return promptWithSheet<Value>(onAnswer => (
    <PickerSheet {...options} onPick={onAnswer} />
  ));
}

const styles = StyleSheet.create({
  picker: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 0,
  },
  text: { fontFamily: FONTS.regular, fontSize: 20 },
});
