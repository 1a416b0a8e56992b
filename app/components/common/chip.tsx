import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts and is not a choice. */
  isSelected?: boolean;
  onPress: AsyncHandler;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onFill' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill }
    : { borderColor: colors.hairline };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={13} color={contentColor} />}
        <AppText variant="chip" color={contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: 4, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
