import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';

/** The scrolling, centred body of a screen or sheet. */
export function ScrollColumn({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      focusable
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, flexGrow: 1, gap: GAP, padding: GAP },
});
