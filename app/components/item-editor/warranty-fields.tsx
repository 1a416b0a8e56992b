import { addToDate } from '@kitwarden/contract/dates';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../common/choice-chips';
import { DateField } from '../forms/date-field';
import { TextField } from '../forms/text-field';
import type { ItemFormControl } from './item-form';

const YEAR_COUNTS = [1, 2, 3];

export function WarrantyFields({
  control,
}: {
  control: ItemFormControl;
}): ReactElement {
  const { t } = useTranslation();
  const purchaseDate = useWatch({ control, name: 'purchaseDate' });
  const { field: warrantyEnd } = useController({
    control,
    name: 'warrantyEnd',
  });
  return (
    <>
      {purchaseDate !== null && (
        <ChoiceChips
          label={t('editor.warrantyLength')}
          options={YEAR_COUNTS}
          getOptionLabel={count => t('editor.yearCount', { count })}
          value={
            YEAR_COUNTS.find(
              count =>
                addToDate(purchaseDate, count, 'year') === warrantyEnd.value,
            ) ?? null
          }
          onChange={count =>
            warrantyEnd.onChange(addToDate(purchaseDate, count, 'year'))
          }
        />
      )}
      <DateField
        control={control}
        name="warrantyEnd"
        label={t('fields.warrantyEnd')}
        isOptional
      />
      <TextField
        control={control}
        name="warrantyNotes"
        label={t('fields.warrantyNotes')}
        multiline
      />
    </>
  );
}
