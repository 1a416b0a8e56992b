import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../hooks/use-layout';
import { LIST_PANE_WIDTH } from '../theme/metrics';
import { useColors } from '../theme/theme-context';

interface SplitLayoutProps {
  list: ReactNode;
  /** The tab's stack. It never remounts, so it keeps its state when the width changes. */
  children: ReactNode;
}

export function SplitLayout({
  list,
  children,
}: SplitLayoutProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.panes}>
      {useIsWideLayout() && (
        <View style={[styles.listPane, { borderColor: colors.hairline }]}>
          {list}
        </View>
      )}
      <View style={styles.detailPane}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1 },
  detailPane: { flex: 1 },
});
