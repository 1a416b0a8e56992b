import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGearList, useOwnedItems } from '../../store/account-context';
import { useBulkMenus } from '../actions/use-bulk-menus';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';
import { TextButton } from '../common/text-button';

export function SelectionBar({
  visibleItems,
}: {
  visibleItems: Item[];
}): ReactElement {
  const { t } = useTranslation();
  const { showSelectionMenu } = useBulkMenus();
  const selectedIds = useGearList(list => list.selectedIds);
  const setSelection = useGearList(list => list.setSelection);
  const selectedItems = useOwnedItems().filter(item =>
    selectedIds?.has(item.id),
  );
  return (
    <View style={styles.bar}>
      <AppText variant="label" style={styles.count}>
        {t('gear.selectedCount', { count: selectedItems.length })}
      </AppText>
      <TextButton
        label={t('gear.selectAll')}
        onPress={() =>
          setSelection([...selectedItems, ...visibleItems].map(item => item.id))
        }
      />
      <PillButton
        compact
        label={t('gear.actions')}
        disabled={selectedItems.length === 0}
        onPress={() => showSelectionMenu(selectedItems)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  count: { flexGrow: 1 },
});
