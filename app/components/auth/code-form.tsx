import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/api-context';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useSession } from '../../store/app-context';
import { SubmitButton } from '../forms/submit-button';
import { TextField } from '../forms/text-field';

export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const startSession = useSession(state => state.startSession);
  const form = useValidatedForm(
    accountRoutes.createSession.body,
    { email, code: '' },
    async body =>
      startSession(await api.callRoute(accountRoutes.createSession, { body })),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        isCode
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </>
  );
}
