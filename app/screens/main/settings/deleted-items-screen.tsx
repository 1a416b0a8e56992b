import type { DeletedItem } from '@kitwarden/contract/items';
import { DELETED_ITEM_RETENTION_DAYS } from '@kitwarden/contract/limits';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeletedItemsQuery } from '../../../api/item-queries';
import { AppText } from '../../../components/common/app-text';
import { Chip } from '../../../components/common/chip';
import { ChipRow } from '../../../components/common/chip-row';
import { EmptyState } from '../../../components/common/empty-state';
import { PagedList } from '../../../components/common/paged-list';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { GearCard } from '../../../components/gear/gear-card';
import { useFormatters } from '../../../hooks/use-formatters';
import { useAccount } from '../../../store/account-context';
import { showToast } from '../../../store/toasts';

export function DeletedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { api, syncEngine } = useAccount();
  const query = useDeletedItemsQuery();

  async function restoreItem(id: string): Promise<void> {
    await syncEngine.runOnline(() =>
      api.callRoute(itemRoutes.restoreItem, { params: { id } }),
    );
    showToast(t('settings.deleted.restored'));
    await query.refetch();
  }

  function renderItem(item: DeletedItem): ReactElement {
    return (
      <GearCard gear={item}>
        <AppText variant="caption" color="secondaryText">
          {t('settings.deleted.purgeDate', {
            date: formatTimestampDate(item.purgeAt),
          })}
        </AppText>
        <ChipRow>
          <Chip
            icon="rotate-left"
            label={t('settings.deleted.restore')}
            onPress={() => restoreItem(item.id)}
          />
        </ChipRow>
      </GearCard>
    );
  }

  return (
    <Screen header={<StackHeader title={t('settings.deleted.title')} />}>
      <PagedList
        query={query}
        entries={query.data?.pages.flatMap(page => page.items) ?? []}
        renderEntry={renderItem}
        emptyState={
          <EmptyState
            icon="trash"
            title={t('settings.deleted.emptyTitle')}
            message={t('settings.deleted.emptyMessage', {
              days: DELETED_ITEM_RETENTION_DAYS,
            })}
          />
        }
      />
    </Screen>
  );
}
