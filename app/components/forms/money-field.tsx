import { CURRENCIES } from '@kitwarden/contract/money';
import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from './field-frame';
import type { MoneyInput } from './money-input';
import { PickerField } from './picker-field';
import { TextField } from './text-field';

export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output, MoneyInput>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <TextField
          control={control}
          name={`${name}.text` as FieldPathByValue<Values, string | null>}
          label={label}
          inputMode="decimal"
        />
      </View>
      <View style={styles.currency}>
        <PickerField
          control={control}
          name={`${name}.currency` as FieldPathByValue<Values, string>}
          label={t('fields.currency')}
          options={CURRENCIES}
          getOptionLabel={String}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  amount: { flex: 3 },
  currency: { flex: 2 },
});
