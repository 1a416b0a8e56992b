import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={34} color="secondaryText" />
      </View>
      <AppText role="heading" variant="title" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" centered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: 380,
    padding: 24,
  },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: 44,
  },
});
