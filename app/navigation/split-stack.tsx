import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../hooks/use-layout';
import { LIST_PANE_WIDTH } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import { Stack, STACK_OPTIONS } from './stack';

interface DetailParams {
  itemId?: string;
  threadId?: string;
}

interface SplitStackProps {
  listRouteName: 'GearList' | 'Inbox';
  /** `openParams` are those of the detail screen that shows beside the list. */
  renderList: (openParams?: DetailParams) => ReactElement;
  /** Shown beside the list while nothing is open. */
  placeholder: ReactElement;
  /** The `Stack.Screen` of the detail. */
  children: ReactNode;
}

/**
 * A list and its detail: stacked in a narrow window, side by side in a wide one.
 * Only the list moves, so the detail keeps its state when the width changes.
 */
export function SplitStack({
  listRouteName,
  renderList,
  placeholder,
  children,
}: SplitStackProps): ReactElement {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={({ state, children: screens }) => (
        <View style={styles.panes}>
          {isWideLayout && (
            <View style={[styles.listPane, { borderColor: colors.hairline }]}>
              {renderList(state.routes.at(-1)?.params as DetailParams)}
            </View>
          )}
          <View style={styles.detailPane}>{screens}</View>
        </View>
      )}
    >
      <Stack.Screen name={listRouteName}>
        {() => (isWideLayout ? placeholder : renderList())}
      </Stack.Screen>
      {children}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1 },
  detailPane: { flex: 1 },
});
