import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_FILTER, type ItemFilter } from '../gear/item-search';

export interface GearListState {
  filter: ItemFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  updateFilter(changes: Partial<ItemFilter>): void;
  /** Clears every criterion that `filter` does not set. */
  resetFilter(filter?: Partial<ItemFilter>): void;
  setSelection(itemIds: string[] | null): void;
  toggleSelected(itemId: string): void;
}

export type GearListStore = StoreApi<GearListState>;

/** Kept outside the list, which remounts when an iPad window changes width. */
export function createGearListStore(): GearListStore {
  return createStore<GearListState>((set, get) => ({
    filter: EMPTY_FILTER,
    selectedIds: null,
    updateFilter: changes => set({ filter: { ...get().filter, ...changes } }),
    resetFilter: filter => set({ filter: { ...EMPTY_FILTER, ...filter } }),
    setSelection: itemIds => set({ selectedIds: itemIds && new Set(itemIds) }),
    toggleSelected(itemId) {
      const selectedIds = new Set(get().selectedIds);
      if (!selectedIds.delete(itemId)) {
        selectedIds.add(itemId);
      }
      set({ selectedIds });
    },
  }));
}
