import { generateOwnNumber } from '@kitwarden/contract/codes';
import { MAX_SERIALS_PER_ITEM } from '@kitwarden/contract/limits';
import { isPlaceholderSerial } from '@kitwarden/contract/serials';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ValidatedForm } from '../../hooks/use-validated-form';
import { Chip } from '../common/chip';
import { ChipRow } from '../common/chip-row';
import { RoundButton } from '../common/round-button';
import { SerialField } from '../forms/serial-field';
import type { ItemFormInput, ItemFormOutput } from './item-form';

export function SerialsField({
  form,
}: {
  form: ValidatedForm<ItemFormInput, ItemFormOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'serials',
  });
  const rows = useWatch({ control, name: 'serials' });
  const [ownNumber, setOwnNumber] = useState<string | null>(null);
  const emptyRowIndex = rows.findIndex(
    ({ text }) => text.trim() === '' || isPlaceholderSerial(text),
  );

  function assignOwnNumber(): void {
    const serial = generateOwnNumber();
    form.setValue(`serials.${emptyRowIndex}.text`, serial, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setOwnNumber(serial);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <SerialField
          key={id}
          control={control}
          name={`serials.${index}.text`}
          label={
            index === 0
              ? t('fields.serials')
              : t('editor.serialNumber', { number: index + 1 })
          }
          hint={
            rows[index]?.text === ownNumber
              ? t('editor.ownNumberHint')
              : undefined
          }
          trailing={
            fields.length > 1 && (
              <RoundButton
                icon="xmark"
                label={t('editor.removeSerial', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      <ChipRow>
        {emptyRowIndex >= 0 && (
          <Chip
            icon="tag"
            label={t('editor.useOwnNumber')}
            onPress={assignOwnNumber}
          />
        )}
        {emptyRowIndex < 0 && fields.length < MAX_SERIALS_PER_ITEM && (
          <Chip
            icon="plus"
            label={t('editor.addSerial')}
            onPress={() => append({ text: '' })}
          />
        )}
      </ChipRow>
    </>
  );
}
