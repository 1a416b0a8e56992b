import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';

const HEADER_HEIGHT = 56;

interface HeaderBarProps {
  fill: ColorRole;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({
  fill,
  leading,
  trailing,
  children,
}: HeaderBarProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: insets.top,
          backgroundColor: colors[fill],
          borderColor: colors.hairline,
        },
      ]}
    >
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>{children}</View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
  },
  side: { width: MIN_TARGET_SIZE },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEADER_HEIGHT,
  },
});
