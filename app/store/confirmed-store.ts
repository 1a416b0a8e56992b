import type { Item } from '@kitwarden/contract/items';
import type { Kit } from '@kitwarden/contract/kits';
import type { SyncPage } from '@kitwarden/contract/sync';
import { difference } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/key-value-storage';
import { createRecordStorage } from './record-storage';

interface SyncProgress {
  /** Null until the first page has arrived. */
  cursor: string | null;
  kits: readonly Kit[];
  /** During a full sync, the cached items that the server has not sent yet. */
  unseenItemIds: string[];
}

interface ConfirmedState extends SyncProgress {
  items: ReadonlyMap<string, Item>;
  applyPage(page: SyncPage): void;
  eraseStorage(): void;
}

export type ConfirmedStore = StoreApi<ConfirmedState>;

const PROGRESS_KEY = 'progress';
const INITIAL_PROGRESS: SyncProgress = {
  cursor: null,
  kits: [],
  unseenItemIds: [],
};

/** The gear as the server last sent it. */
export function createConfirmedStore(
  storage: KeyValueStorage,
  userId: string,
): ConfirmedStore {
  const itemStorage = createRecordStorage<Item>(storage, `${userId}/items`);
  const progressStorage = createRecordStorage<SyncProgress>(
    storage,
    `${userId}/sync`,
  );

  return createStore<ConfirmedState>((set, get) => ({
    ...(progressStorage.read(PROGRESS_KEY) ?? INITIAL_PROGRESS),
    items: new Map(itemStorage.readAll().map(item => [item.id, item])),

    applyPage(page) {
      const previous = get();
      if (page.cursor === previous.cursor) {
        return;
      }
      const items = new Map(previous.items);
      const expectedIds = page.reset
        ? [...items.keys()]
        : previous.unseenItemIds;
      const unseenItemIds = difference(
        expectedIds,
        page.items.map(item => item.id),
      );

      for (const item of page.items) {
        items.set(item.id, item);
        itemStorage.write(item.id, item);
      }
      for (const id of page.more
        ? page.removed
        : [...page.removed, ...unseenItemIds]) {
        items.delete(id);
        itemStorage.remove(id);
      }
      // The cursor is written last, so a crash repeats the page and skips nothing.
      const progress = {
        cursor: page.cursor,
        kits: page.kits ?? previous.kits,
        unseenItemIds: page.more ? unseenItemIds : [],
      };
      progressStorage.write(PROGRESS_KEY, progress);
      set({ ...progress, items });
    },

    eraseStorage() {
      progressStorage.removeAll();
      itemStorage.removeAll();
    },
  }));
}
