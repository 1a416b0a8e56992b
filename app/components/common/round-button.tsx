import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import {
  type AsyncHandler,
  useAsyncHandler,
} from '../../hooks/use-async-handler';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { useColors } from '../../theme/theme-context';
import type { IconName } from './icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: AsyncHandler;
  color?: ColorRole;
  /** Without a fill, only the icon shows. */
  fill?: ColorRole;
}

export function RoundButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  const [handlePress] = useAsyncHandler(onPress);
  return (
    <IconButton
      icon={icon}
      size={18}
      accessibilityLabel={label}
      iconColor={colors[color]}
      containerColor={fill && colors[fill]}
      onPress={handlePress}
      style={[
        styles.button,
        fill && [styles.outlined, { borderColor: colors.hairline }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    margin: 0,
  },
  outlined: { borderWidth: 1 },
});
