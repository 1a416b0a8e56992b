import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyChanges, type Gear } from '../gear/apply-changes';
import type { ConfirmedStore } from './confirmed-store';
import { filterByState, type OutboxStore } from './outbox-store';

export interface GearState extends Gear {
  /** Items that show "Pending sync". */
  pendingItemIds: ReadonlySet<string>;
  /** False on a new device until the first page of the first sync arrives. */
  hasSynced: boolean;
}

export type GearStore = StoreApi<GearState>;

/** What the screens show. It is derived from the other two stores and never written. */
export function createGearStore(
  confirmedStore: ConfirmedStore,
  outboxStore: OutboxStore,
): GearStore {
  function deriveState(): GearState {
    const confirmed = confirmedStore.getState();
    const entries = filterByState(
      outboxStore.getState().entries,
      'waiting',
      'accepted',
    );
    return {
      ...applyChanges(confirmed, entries),
      pendingItemIds: new Set(
        entries.flatMap(({ change }) =>
          'itemId' in change ? change.itemId : [],
        ),
      ),
      hasSynced: confirmed.cursor !== null,
    };
  }

  const store = createStore(deriveState);
  confirmedStore.subscribe(() => store.setState(deriveState()));
  outboxStore.subscribe(() => store.setState(deriveState()));
  return store;
}
