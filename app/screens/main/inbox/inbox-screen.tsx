import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadsQuery } from '../../../api/thread-queries';
import { EmptyState } from '../../../components/common/empty-state';
import { PagedList } from '../../../components/common/paged-list';
import { Screen } from '../../../components/common/screen';
import { TabHeader } from '../../../components/common/tab-header';
import { ThreadCard } from '../../../components/inbox/thread-card';

export function InboxScreen({
  openThreadId,
}: {
  openThreadId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useThreadsQuery();
  return (
    <Screen header={<TabHeader />}>
      <PagedList
        query={query}
        entries={query.data?.pages.flatMap(page => page.threads) ?? []}
        renderEntry={thread => (
          <ThreadCard thread={thread} isOpen={thread.id === openThreadId} />
        )}
        emptyState={
          <EmptyState
            icon="inbox"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
