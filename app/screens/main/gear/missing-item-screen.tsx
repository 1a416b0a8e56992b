import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/empty-state';
import { LoadState } from '../../../components/common/load-state';
import { PillButton } from '../../../components/common/pill-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { RefusalAlert } from '../../../components/sync/refusal-alert';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { useAccount, useSyncStatus } from '../../../store/account-context';

/** Replaces a screen whose item is not on the device. */
export function MissingItemScreen({
  reason = 'unknown',
}: {
  reason?: 'unknown' | 'transferred';
}): ReactElement {
  const { t } = useTranslation();
  const { openGearList } = useTabNavigation();
  const { syncEngine } = useAccount();
  // After a failed pull the item may exist, such as one that was just accepted.
  const pullError = useSyncStatus(status => status.pullError);
  return (
    <Screen header={<StackHeader title={t('tabs.gear')} />}>
      <RefusalAlert />
      {pullError === null ? (
        <EmptyState
          icon={reason === 'transferred' ? 'circle-check' : 'box-open'}
          title={t(`item.missing.${reason}.title`)}
          message={t(`item.missing.${reason}.message`)}
        >
          <PillButton
            label={t('item.backToList')}
            onPress={() => openGearList()}
          />
        </EmptyState>
      ) : (
        <LoadState error={pullError} onRetry={syncEngine.syncNow} />
      )}
    </Screen>
  );
}
