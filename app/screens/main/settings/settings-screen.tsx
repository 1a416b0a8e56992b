import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/common/pill-button';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { TabHeader } from '../../../components/common/tab-header';
import { AccountBlock } from '../../../components/settings/account-block';
import { GearDataBlocks } from '../../../components/settings/gear-data-blocks';
import { PreferencesBlock } from '../../../components/settings/preferences-block';
import { ProfileHeader } from '../../../components/settings/profile-header';
import { confirmAction } from '../../../components/sheets/confirm-sheet';
import { useAccount, useOutboxCount } from '../../../store/account-context';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const unsentCount = useOutboxCount('waiting', 'refused');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOutUnsent', { count: unsentCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Screen header={<TabHeader />}>
      <ScrollColumn>
        <ProfileHeader />
        <PreferencesBlock />
        <GearDataBlocks />
        <AccountBlock />
        <PillButton
          icon="right-from-bracket"
          label={t('settings.signOut')}
          variant="outlined"
          onPress={confirmSignOut}
        />
      </ScrollColumn>
    </Screen>
  );
}
