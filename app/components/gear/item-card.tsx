import type { Item } from '@kitwarden/contract/items';
import { memo, type ReactElement } from 'react';
import { useGearList } from '../../store/account-context';
import { Icon } from '../common/icon';
import { Touchable } from '../common/touchable';
import { GearCard } from './gear-card';
import { ItemBadges } from './item-badges';

interface ItemCardProps {
  item: Item;
  /** Its detail is showing beside the list. */
  isOpen: boolean;
  onOpen: (itemId: string) => void;
}

function ItemCardContent({
  item,
  isOpen,
  onOpen,
}: ItemCardProps): ReactElement {
  const isSelected = useGearList(list => list.selectedIds?.has(item.id));
  const toggleSelected = useGearList(list => list.toggleSelected);
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? toggleSelected(item.id) : onOpen(item.id))}
      onLongPress={() => toggleSelected(item.id)}
    >
      <GearCard
        gear={item}
        isHighlighted={isSelected ?? isOpen}
        trailing={
          isSelecting && (
            <Icon
              name={isSelected ? 'circle-check' : 'circle'}
              size={22}
              color={isSelected ? 'accent' : 'page'}
            />
          )
        }
      >
        <ItemBadges item={item} />
      </GearCard>
    </Touchable>
  );
}

export const ItemCard = memo(ItemCardContent);
