import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';

interface MeterProps {
  label: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  color?: ColorRole;
}

export function Meter({
  label,
  fraction,
  color = 'accent',
}: MeterProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.track}>
      <ProgressBar
        aria-label={label}
        progress={fraction ?? 0}
        indeterminate={fraction === null}
        color={colors[color]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginVertical: 4, borderRadius: 2, overflow: 'hidden' },
});
