import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, RADIUS } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface BadgeProps {
  label: string;
  icon: IconName;
  color: ColorRole;
  filled?: boolean;
}

export function Badge({
  label,
  icon,
  color,
  filled,
}: BadgeProps): ReactElement {
  const colors = useColors();
  const contentColor = filled ? 'onFill' : color;
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[color] },
        filled && { backgroundColor: colors[color] },
      ]}
    >
      <Icon name={icon} size={10} color={contentColor} />
      <AppText
        variant="badge"
        color={contentColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
