import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { GAP, RADIUS } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface AccentRowProps {
  label: string;
  /** A row without a value renders nothing. */
  value: string | null;
  /** Small text below the value. */
  detail?: string | null;
  icon: IconName;
  color?: ColorRole;
  monospace?: boolean;
  onPress?: AsyncHandler;
  accessibilityHint?: string;
  children?: ReactNode;
}

export function AccentRow({
  label,
  value,
  detail,
  icon,
  color = 'accent',
  monospace,
  onPress,
  accessibilityHint,
  children,
}: AccentRowProps): ReactElement | null {
  const colors = useColors();
  if (!value) {
    return null;
  }

  const row = (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="value" monospace={monospace} selectable={!onPress}>
          {value}
        </AppText>
        {detail ? (
          <AppText variant="caption" selectable={!onPress}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      <View style={styles.icon}>
        <Icon name={icon} color={color} />
      </View>
    </View>
  );
  return onPress ? (
    <Touchable onPress={onPress} accessibilityHint={accessibilityHint}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
  bar: { width: 3, alignSelf: 'stretch', marginVertical: 5, borderRadius: 2 },
  texts: { flex: 1 },
  icon: { width: 24, alignItems: 'center' },
});
