import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { OfflineBanner } from './offline-banner';

/** True where a tab bar below the screen already clears the home indicator. */
export const AboveTabBarContext = createContext(false);

interface ScreenProps {
  header: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = use(AboveTabBarContext) ? 0 : insets.bottom;
  return (
    // The keyboard covers the bottom inset, so the negative offset takes it back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      {header}
      <OfflineBanner />
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={[styles.footerBar, { borderColor: colors.hairline }]}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footerBar: { borderTopWidth: 1 },
  footer: { ...CENTERED_COLUMN, gap: 8, padding: GAP },
});
