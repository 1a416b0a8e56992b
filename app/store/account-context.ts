import type { Item } from '@kitwarden/contract/items';
import type { Kit } from '@kitwarden/contract/kits';
import { foldText } from '@kitwarden/contract/text';
import { sortBy } from 'es-toolkit';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Account } from './account';
import type { GearListState } from './gear-list-store';
import type { GearState } from './gear-store';
import { type Delivery, filterByState } from './outbox-store';
import type { SyncStatus } from './sync-engine';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext');
  }
  return account;
}

export function useGear<Selection>(
  selector: (state: GearState) => Selection,
): Selection {
  return useStore(useAccount().gearStore, selector);
}

export function useGearList<Selection>(
  selector: (state: GearListState) => Selection,
): Selection {
  return useStore(useAccount().gearListStore, selector);
}

export function useSyncStatus<Selection>(
  selector: (status: SyncStatus) => Selection,
): Selection {
  return useStore(useAccount().syncEngine.statusStore, selector);
}

export function useOutboxCount(...states: Delivery['state'][]): number {
  return useStore(
    useAccount().outboxStore,
    ({ entries }) => filterByState(entries, ...states).length,
  );
}

/** Undefined once the item has been deleted or transferred, here or on another device. */
export function useItem(itemId: string | null | undefined): Item | undefined {
  return useGear(gear => (itemId ? gear.items.get(itemId) : undefined));
}

/** Those of `itemIds` that the user still has. */
export function useItems(itemIds: string[]): Item[] {
  const items = useGear(gear => gear.items);
  return itemIds.flatMap(id => items.get(id) ?? []);
}

/** The user's gear, without the archived records of what they sold. */
export function useOwnedItems(): Item[] {
  const items = useGear(gear => gear.items);
  return useMemo(
    () => [...items.values()].filter(item => !item.archived),
    [items],
  );
}

/** Sorted by name. */
export function useKits(): Kit[] {
  const kits = useGear(gear => gear.kits);
  return useMemo(() => sortBy(kits, [kit => foldText(kit.name)]), [kits]);
}
