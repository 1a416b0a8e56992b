import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type AsyncHandler,
  useAsyncHandler,
} from '../../hooks/use-async-handler';

interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  onPress: AsyncHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [handlePress, isRunning] = useAsyncHandler(onPress);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        (pressed || isRunning) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
