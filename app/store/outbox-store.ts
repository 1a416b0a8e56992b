import { sortBy } from 'es-toolkit';
import { v4 as generateId } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RequestProblem } from '../api/request-error';
import type { KeyValueStorage } from '../device/key-value-storage';
import type { Change } from '../gear/change';
import { createRecordStorage } from './record-storage';

/**
 * An `accepted` entry stays until a sync has brought its result, so that the
 * change never disappears from the screen in between.
 */
export type Delivery =
  | { state: 'waiting' }
  | { state: 'accepted' }
  | { state: 'refused'; problem: RequestProblem };

export interface OutboxEntry {
  /** Sent as the Idempotency-Key. */
  id: string;
  sequence: number;
  queuedAt: string;
  /** The name of the item or kit, which may be gone when a refusal is shown. */
  subjectName: string;
  change: Change;
  delivery: Delivery;
}

interface OutboxState {
  /** Oldest first. */
  entries: readonly OutboxEntry[];
  addEntries(additions: Pick<OutboxEntry, 'change' | 'subjectName'>[]): void;
  setDelivery(entryId: string, delivery: Delivery): void;
  removeEntries(entryIds: string[]): void;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(
  storage: KeyValueStorage,
  userId: string,
): OutboxStore {
  const entryStorage = createRecordStorage<OutboxEntry>(
    storage,
    `${userId}/outbox`,
  );

  function persistEntry(entry: OutboxEntry): OutboxEntry {
    entryStorage.write(entry.id, entry);
    return entry;
  }

  return createStore<OutboxState>((set, get) => ({
    entries: sortBy(entryStorage.readAll(), ['sequence']),

    addEntries(additions) {
      const { entries } = get();
      const firstSequence = (entries.at(-1)?.sequence ?? 0) + 1;
      const queuedAt = new Date().toISOString();
      const newEntries = additions.map((addition, index) =>
        persistEntry({
          ...addition,
          id: generateId(),
          sequence: firstSequence + index,
          queuedAt,
          delivery: { state: 'waiting' },
        }),
      );
      set({ entries: [...entries, ...newEntries] });
    },

    setDelivery(entryId, delivery) {
      set({
        entries: get().entries.map(entry =>
          entry.id === entryId ? persistEntry({ ...entry, delivery }) : entry,
        ),
      });
    },

    removeEntries(entryIds) {
      if (entryIds.length > 0) {
        const removedIds = new Set(entryIds);
        entryIds.forEach(entryStorage.remove);
        set({
          entries: get().entries.filter(entry => !removedIds.has(entry.id)),
        });
      }
    },
  }));
}

export function filterByState(
  entries: readonly OutboxEntry[],
  ...states: Delivery['state'][]
): OutboxEntry[] {
  return entries.filter(entry => states.includes(entry.delivery.state));
}
