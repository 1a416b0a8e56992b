import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { showToast } from '../../store/toasts';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { confirmAction } from '../sheets/confirm-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';

export function AccountBlock(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useAccount();

  async function signOutOtherDevices(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutOthers'),
      message: t('settings.signOutOthersMessage'),
      confirmLabel: t('settings.signOutOthersConfirm'),
    });
    if (isConfirmed) {
      await api.callRoute(accountRoutes.deleteOtherSessions, {});
      showToast(t('settings.signedOutOthers'));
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
        onPress={() => openSheet(<DeleteAccountSheet />)}
      />
    </Block>
  );
}
