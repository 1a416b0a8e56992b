import { emailSchema } from '@kitwarden/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { SubmitButton } from '../forms/submit-button';
import { TextField } from '../forms/text-field';

const emailFormSchema = z.object({ email: emailSchema });

export function EmailForm({
  onSubmit,
}: {
  onSubmit: (email: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(emailFormSchema, { email: '' }, ({ email }) =>
    onSubmit(email),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.signInWithEmail')} />
    </>
  );
}
