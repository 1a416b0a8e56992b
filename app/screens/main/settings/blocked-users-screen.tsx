import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshThreads, useBlocksQuery } from '../../../api/thread-queries';
import { EmptyState } from '../../../components/common/empty-state';
import { ListRow } from '../../../components/common/list-row';
import { PagedList } from '../../../components/common/paged-list';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { TextButton } from '../../../components/common/text-button';
import { useFormatters } from '../../../hooks/use-formatters';
import { useAccount } from '../../../store/account-context';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { api, queryClient } = useAccount();
  const query = useBlocksQuery();

  async function deleteBlock(id: string): Promise<void> {
    await api.callRoute(threadRoutes.deleteBlock, { params: { id } });
    await refreshThreads(queryClient);
  }

  return (
    <Screen header={<StackHeader title={t('settings.blocked.title')} />}>
      <PagedList
        query={query}
        entries={query.data?.pages.flatMap(page => page.blocks) ?? []}
        renderEntry={block => (
          <ListRow
            icon="ban"
            label={block.alias ?? t('common.deletedUser')}
            description={formatTimestampDate(block.createdAt)}
          >
            <TextButton
              label={t('settings.blocked.unblock')}
              onPress={() => deleteBlock(block.id)}
            />
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon="ban"
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
