import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface TextButtonProps {
  label: string;
  /** For a label such as "Add", which needs its context to be understood. */
  accessibilityLabel?: string;
  color?: ColorRole;
  onPress: AsyncHandler;
}

export function TextButton({
  label,
  accessibilityLabel,
  color = 'accent',
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="label" color={color} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});
