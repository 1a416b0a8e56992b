import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { useAsyncHandler } from '../../hooks/use-async-handler';
import { useColors } from '../../theme/theme-context';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const [toggleValue] = useAsyncHandler(() => onChange(!value));
  return (
    <ListRow {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.label}
        value={value}
        onValueChange={toggleValue}
        color={colors.primaryFill}
      />
    </ListRow>
  );
}
