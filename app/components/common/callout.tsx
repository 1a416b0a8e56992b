import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { GAP, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon } from './icon';

const TONES = {
  info: { icon: 'circle-info', color: 'secondaryText', border: 'hairline' },
  success: { icon: 'circle-check', color: 'accent', border: 'accent' },
  warning: {
    icon: 'triangle-exclamation',
    color: 'warning',
    border: 'warning',
  },
  error: { icon: 'circle-exclamation', color: 'danger', border: 'danger' },
} as const;

interface CalloutProps {
  tone: keyof typeof TONES;
  message: string;
  children?: ReactNode;
}

export function Callout({
  tone,
  message,
  children,
}: CalloutProps): ReactElement {
  const colors = useColors();
  const { icon, color, border } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View
      style={[
        styles.callout,
        { borderColor: colors[border], backgroundColor: colors.page },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.content}>
        <AppText>{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: 10,
    padding: GAP,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  icon: { paddingTop: 2 },
  content: { flex: 1, gap: 4 },
});
