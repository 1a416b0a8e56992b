import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function ChipRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...viewProps} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
