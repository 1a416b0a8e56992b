import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/text-field';
import type { AliasForm } from './use-alias-form';

export function AliasField({ form }: { form: AliasForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="alias"
      label={t('auth.alias')}
      hint={t('auth.aliasHint')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submit}
    />
  );
}
