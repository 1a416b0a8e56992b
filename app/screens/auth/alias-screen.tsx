import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/auth-layout';
import { TextButton } from '../../components/common/text-button';
import { SubmitButton } from '../../components/forms/submit-button';
import { AliasField } from '../../components/settings/alias-field';
import { useAliasForm } from '../../components/settings/use-alias-form';
import { useAccount } from '../../store/account-context';

export function AliasScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const form = useAliasForm();
  return (
    <AuthLayout
      title={t('auth.aliasTitle')}
      message={t('auth.aliasMessage')}
      footer={
        <TextButton
          label={t('settings.signOut')}
          color="secondaryText"
          onPress={signOut}
        />
      }
    >
      <AliasField form={form} />
      <SubmitButton form={form} label={t('common.continue')} />
    </AuthLayout>
  );
}
