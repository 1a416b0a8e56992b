import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/account-context';
import { showToast } from '../../store/toasts';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { confirmAction } from '../sheets/confirm-sheet';

export function AccountBlock(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();

  async function signOutOtherDevices(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutOthers'),
      message: t('settings.signOutOthersMessage'),
      confirmLabel: t('settings.signOutOthersConfirm'),
    });
    if (isConfirmed) {
      await account.api.callRoute(accountRoutes.deleteOtherSessions, {});
      showToast(t('settings.signedOutOthers'));
    }
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAccount'),
      message: t('settings.deleteAccountMessage'),
      confirmLabel: t('settings.deleteAccountConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await account.deleteAccount();
      showToast(t('settings.accountDeleted'));
    }
  }

  return (
    <Block title={t('settings.account')}>
      <ActionRow
        icon="ban"
        label={t('settings.blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ActionRow
        icon="user-shield"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ActionRow
        icon="mobile-screen"
        label={t('settings.signOutOthers')}
        onPress={signOutOtherDevices}
      />
      <ActionRow
        icon="user-xmark"
        label={t('settings.deleteAccount')}
        isDestructive
        onPress={deleteAccount}
      />
    </Block>
  );
}
