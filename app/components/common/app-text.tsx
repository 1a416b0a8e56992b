import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';
import { FONTS, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** For serials and codes, where 0 and O must differ. */
  monospace?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  monospace,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        monospace && styles.monospace,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  monospace: { fontFamily: FONTS.mono },
  centered: { textAlign: 'center' },
});
