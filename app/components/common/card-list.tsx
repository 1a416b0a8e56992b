import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type AsyncHandler,
  useAsyncHandler,
} from '../../hooks/use-async-handler';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';

export interface CardListProps<Entry> extends Omit<
  FlashListProps<Entry>,
  'onRefresh'
> {
  ref?: Ref<FlashListRef<Entry>>;
  onRefresh?: AsyncHandler;
}

// By default the list holds its scroll position, which hides a new first row.
const SHOW_NEW_ROWS = { disabled: true };

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

export function CardList<Entry>({
  onRefresh,
  ...listProps
}: CardListProps<Entry>): ReactElement {
  const [refreshList, isRefreshing] = useAsyncHandler(() => onRefresh?.());
  return (
    <View style={styles.column}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        contentContainerStyle={styles.content}
        onRefresh={onRefresh && refreshList}
        refreshing={isRefreshing}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CENTERED_COLUMN, flex: 1 },
  content: { padding: GAP },
  separator: { height: GAP },
});
