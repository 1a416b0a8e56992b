import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  type AsyncHandler,
  useAsyncHandler,
} from '../../hooks/use-async-handler';
import { FIELD_HEIGHT, MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', border: 'primaryFill', content: 'onFill' },
  danger: { fill: 'dangerFill', border: 'dangerFill', content: 'onFill' },
  outlined: { fill: 'page', border: 'hairline', content: 'text' },
} as const;

export interface PillButtonProps {
  label: string;
  onPress: AsyncHandler;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  disabled?: boolean;
  /** For work that `onPress` does not return as a promise. */
  isBusy?: boolean;
}

export function PillButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact,
  disabled,
  isBusy,
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const [handlePress, isRunning] = useAsyncHandler(onPress);
  const { fill, border, content } = VARIANTS[variant];
  const showsSpinner = isBusy || isRunning;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={disabled}
      onPress={() => {
        handlePress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 14 : 16} color={content} />
      )}
      <AppText variant={compact ? 'value' : 'button'} color={content} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
});
