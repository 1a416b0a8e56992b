import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';
import { Callout } from './callout';

function renderToast({
  type,
  text1 = '',
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible ? (
    <View role="status" style={styles.toast}>
      <Callout tone={type === 'error' ? 'error' : 'success'} message={text1} />
    </View>
  ) : null;
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so a toast never blocks the controls beneath it.
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  toast: { ...CENTERED_COLUMN, paddingHorizontal: GAP, pointerEvents: 'none' },
});
