import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useGear,
  useSyncStatus,
} from '../../store/account-context';
import { EmptyState } from '../common/empty-state';
import { LoadState } from '../common/load-state';
import { PillButton } from '../common/pill-button';
import { TextButton } from '../common/text-button';
import { useAddMenu } from './use-add-menu';

export function GearEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncEngine } = useAccount();
  const hasSynced = useGear(gear => gear.hasSynced);
  const syncError = useSyncStatus(status => status.pullError);
  const showAddMenu = useAddMenu();

  // Before the first sync, "No gear yet" could be untrue.
  if (!hasSynced) {
    return <LoadState error={syncError} onRetry={syncEngine.syncNow} />;
  }
  return (
    <EmptyState
      icon="camera"
      title={t('gear.emptyTitle')}
      message={t('gear.emptyMessage')}
    >
      <PillButton
        icon="plus"
        label={t('common.add')}
        onPress={() => navigation.navigate('ItemEditor', {})}
      />
      <TextButton label={t('gear.addWithoutTyping')} onPress={showAddMenu} />
    </EmptyState>
  );
}
