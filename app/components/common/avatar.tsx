import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';

interface AvatarProps {
  alias: string;
  large?: boolean;
}

export function Avatar({ alias, large }: AvatarProps): ReactElement {
  const colors = useColors();
  const [initial] = alias.toUpperCase();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        large && styles.large,
        { backgroundColor: colors.tabPill },
      ]}
    >
      <AppText
        variant={large ? 'display' : 'button'}
        color="accent"
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
  },
  large: { width: 80, height: 80 },
});
