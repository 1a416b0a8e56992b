import type { ReactElement } from 'react';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

export interface ActionRowProps extends Omit<ListRowProps, 'children'> {
  onPress: AsyncHandler;
}

export function ActionRow({
  onPress,
  ...rowProps
}: ActionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <ListRow {...rowProps}>
        <Icon name="chevron-right" size={12} color="secondaryText" />
      </ListRow>
    </Touchable>
  );
}
