import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, GAP, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** The control at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  icon,
  label,
  description,
  isDestructive,
  children,
}: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <View style={styles.icon}>
        <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
  },
  icon: { width: 24, alignItems: 'center' },
  texts: { flex: 1 },
});
