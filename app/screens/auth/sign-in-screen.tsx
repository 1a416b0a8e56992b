import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@kitwarden/contract/limits';
import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/api-context';
import { AuthLayout } from '../../components/auth/auth-layout';
import { CodeForm } from '../../components/auth/code-form';
import { EmailForm } from '../../components/auth/email-form';
import { AppText } from '../../components/common/app-text';
import { TextButton } from '../../components/common/text-button';
import { getLanguage } from '../../i18n/i18n';
import { showToast } from '../../store/toasts';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  async function sendCode(email: string): Promise<void> {
    await api.callRoute(accountRoutes.requestSignInCode, {
      body: { email, language: getLanguage() },
    });
    setCodeRecipient(email);
  }

  async function resendCode(email: string): Promise<void> {
    await sendCode(email);
    showToast(t('auth.codeResent'));
  }

  return (
    <AuthLayout
      title={t('common.appName')}
      message={
        codeRecipient
          ? t('auth.codeSent', {
              email: codeRecipient,
              minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
            })
          : t('auth.tagline')
      }
      footer={
        <>
          <AppText variant="caption" color="secondaryText" centered>
            {t('auth.emailIsPrivate')}
          </AppText>
          <TextButton
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </>
      }
    >
      {codeRecipient ? (
        <>
          <CodeForm email={codeRecipient} />
          <TextButton
            label={t('auth.resendCode')}
            onPress={() => resendCode(codeRecipient)}
          />
          <TextButton
            label={t('auth.changeEmail')}
            color="secondaryText"
            onPress={() => setCodeRecipient(null)}
          />
        </>
      ) : (
        <EmailForm onSubmit={sendCode} />
      )}
    </AuthLayout>
  );
}
