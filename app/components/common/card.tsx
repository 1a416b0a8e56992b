import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

/** Lays its children out in a row. */
export function Card({
  isHighlighted,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const colors = useColors();
  const borderColor = isHighlighted ? colors.accent : colors.hairline;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
