import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../../../components/common/round-button';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { TabHeader } from '../../../components/common/tab-header';
import {
  ADD_BUTTONS_CLEARANCE,
  AddButtons,
} from '../../../components/gear/add-buttons';
import { GearEmptyState } from '../../../components/gear/gear-empty-state';
import { GearList } from '../../../components/gear/gear-list';
import { GearSearchBar } from '../../../components/gear/gear-search-bar';
import { SelectionBar } from '../../../components/gear/selection-bar';
import { RefusalAlert } from '../../../components/sync/refusal-alert';
import { filterItems, sortItems } from '../../../gear/item-search';
import { useGearList, useOwnedItems } from '../../../store/account-context';
import { usePreference } from '../../../store/app-context';
import { useToday } from '../../../store/today-store';

export function GearListScreen({
  openItemId,
}: {
  openItemId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const items = useOwnedItems();
  const [sortOrder] = usePreference('sortOrder');
  const filter = useGearList(list => list.filter);
  const isSelecting = useGearList(list => list.selectedIds !== null);
  const setSelection = useGearList(list => list.setSelection);
  const sortedItems = useMemo(
    () => sortItems(items, sortOrder),
    [items, sortOrder],
  );
  const visibleItems = useMemo(
    () => filterItems(sortedItems, filter, today),
    [sortedItems, filter, today],
  );

  if (items.length === 0) {
    return (
      <Screen header={<TabHeader />}>
        <RefusalAlert />
        <ScrollColumn contentContainerStyle={styles.emptyContent}>
          <GearEmptyState />
        </ScrollColumn>
        <AddButtons />
      </Screen>
    );
  }

  const selectionToggle = isSelecting ? (
    <RoundButton
      icon="xmark"
      label={t('gear.endSelection')}
      onPress={() => setSelection(null)}
    />
  ) : (
    <RoundButton
      icon="list-check"
      label={t('gear.select')}
      onPress={() => setSelection([])}
    />
  );
  return (
    <Screen
      header={<TabHeader leading={selectionToggle} />}
      footer={isSelecting && <SelectionBar visibleItems={visibleItems} />}
    >
      <RefusalAlert />
      <GearSearchBar />
      <GearList items={visibleItems} openItemId={openItemId} />
      {!isSelecting && <AddButtons />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { paddingBottom: ADD_BUTTONS_CLEARANCE },
});
