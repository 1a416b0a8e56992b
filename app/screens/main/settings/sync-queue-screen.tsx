import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { describeError } from '../../../api/error-text';
import { Callout } from '../../../components/common/callout';
import { CardList } from '../../../components/common/card-list';
import { EmptyState } from '../../../components/common/empty-state';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { OutboxEntryBlock } from '../../../components/sync/outbox-entry-block';
import { useAccount, useSyncStatus } from '../../../store/account-context';
import { filterByState } from '../../../store/outbox-store';

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { outboxStore, syncEngine } = useAccount();
  const entries = useStore(outboxStore, outbox => outbox.entries);
  const syncError = useSyncStatus(status => status.sendError);
  return (
    <Screen
      header={<StackHeader title={t('sync.title')} />}
      footer={
        syncError !== null && (
          <Callout tone="warning" message={describeError(syncError)} />
        )
      }
    >
      <CardList
        data={[
          ...filterByState(entries, 'refused'),
          ...filterByState(entries, 'waiting'),
        ]}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => <OutboxEntryBlock entry={item} />}
        onRefresh={syncEngine.syncNow}
        ListEmptyComponent={
          <EmptyState
            icon="circle-check"
            title={t('sync.allSynced')}
            message={t('sync.explanation')}
          />
        }
      />
    </Screen>
  );
}
