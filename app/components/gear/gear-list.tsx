import type { Item } from '@kitwarden/contract/items';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useAccount, useGearList, useKits } from '../../store/account-context';
import { GAP } from '../../theme/metrics';
import { useBulkMenus } from '../actions/use-bulk-menus';
import { ActionRow } from '../common/action-row';
import { CardList } from '../common/card-list';
import { EmptyState } from '../common/empty-state';
import { PillButton } from '../common/pill-button';
import { ADD_BUTTONS_CLEARANCE } from './add-buttons';
import { FilterChips } from './filter-chips';
import { ItemCard } from './item-card';
import { SummaryCard } from './summary-card';

interface GearListProps {
  items: Item[];
  openItemId?: string;
}

export function GearList({ items, openItemId }: GearListProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const { openItem } = useTabNavigation();
  const { showKitMenu } = useBulkMenus();
  const filter = useGearList(list => list.filter);
  const resetFilter = useGearList(list => list.resetFilter);
  const kit = useKits().find(({ id }) => id === filter.kitId);

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) => (
      <ItemCard item={item} isOpen={item.id === openItemId} onOpen={openItem} />
    ),
    [openItemId, openItem],
  );

  return (
    <CardList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      onRefresh={syncEngine.syncNow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterChips />
          {items.length > 0 && <SummaryCard items={items} />}
          {kit && (
            <ActionRow
              icon="suitcase"
              label={t('kits.actions')}
              description={t('kits.actionsHint')}
              onPress={() => showKitMenu(kit)}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="magnifying-glass" title={t('gear.noMatches')}>
          <PillButton
            label={t('gear.clearFilters')}
            variant="outlined"
            onPress={() => resetFilter()}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GAP,

    paddingBottom: ADD_BUTTONS_CLEARANCE,
  },
  header: { gap: GAP, paddingBottom: GAP },
});
