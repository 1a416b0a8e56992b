import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOlderHistoryQuery } from '../../../api/item-queries';
import { PagedList } from '../../../components/common/paged-list';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { HistoryRow } from '../../../components/item-detail/history-row';
import { useItem } from '../../../store/account-context';
import type { ScreenProps } from '../../../types/navigation';
import { MissingItemScreen } from './missing-item-screen';

function HistoryList({ item }: { item: Item }): ReactElement {
  const query = useOlderHistoryQuery(item);
  const olderEvents = query.data?.pages.flatMap(page => page.events) ?? [];
  return (
    <PagedList
      query={query}
      entries={[...item.history, ...olderEvents]}
      renderEntry={event => <HistoryRow event={event} />}
    />
  );
}

export function ItemHistoryScreen({
  route,
}: ScreenProps<'ItemHistory'>): ReactElement {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  if (!item) {
    return <MissingItemScreen />;
  }
  return (
    <Screen header={<StackHeader title={t('history.title')} />}>
      <HistoryList item={item} />
    </Screen>
  );
}
