import { emailSchema } from '@kitwarden/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { useSession } from '../../store/app-context';
import { showToast } from '../../store/toasts';
import { AppText } from '../common/app-text';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';

const confirmationSchema = z.object({ email: emailSchema });

/** Asks for the address to be typed, so that no stray tap can erase the account. */
export function DeleteAccountSheet(): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount } = useAccount();
  const accountEmail = useSession(state => state.session?.user.email);
  const form = useValidatedForm(confirmationSchema, { email: '' }, async () => {
    await deleteAccount();
    showToast(t('settings.accountDeleted'));
  });
  const isConfirmed =
    emailSchema.safeParse(form.watch('email')).data === accountEmail;

  return (
    <FormSheet
      title={t('settings.deleteAccount')}
      form={form}
      submitLabel={t('settings.deleteAccountConfirm')}
      variant="danger"
      disabled={!isConfirmed}
    >
      <AppText>{t('settings.deleteAccountMessage')}</AppText>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('settings.deleteAccountHint', { email: accountEmail })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
