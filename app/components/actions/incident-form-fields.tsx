import { FLAG_TYPES, type IncidentFields } from '@kitwarden/contract/flags';
import { MAX_LENGTH } from '@kitwarden/contract/limits';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../store/today-store';
import { ChoiceChips } from '../common/choice-chips';
import { DateField } from '../forms/date-field';
import { TextField } from '../forms/text-field';

export function IncidentFormFields({
  control,
}: {
  control: Control<IncidentFields>;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field: typeField } = useController({ control, name: 'type' });
  return (
    <>
      <ChoiceChips
        label={t('flag.type')}
        options={FLAG_TYPES}
        getOptionLabel={type => t(`statuses.${type}`)}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <DateField
        control={control}
        name="date"
        label={t('fields.date')}
        maxDate={today}
      />
      <TextField
        control={control}
        name="place"
        label={t('flag.place')}
        placeholder={t('flag.privateHint')}
      />
      <TextField
        control={control}
        name="reportRef"
        label={t('flag.reportRef')}
        placeholder={t('flag.privateHint')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="publicNote"
        label={t('flag.publicNote')}
        hint={t('flag.publicNoteHint', { max: MAX_LENGTH.publicNote })}
        multiline
      />
    </>
  );
}
