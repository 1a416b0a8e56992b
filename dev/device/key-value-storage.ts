import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from '../../app/device/key-value-storage';

/** A null value removes the key. */
type Write = [key: string, value: string | null];

const JOURNAL_KEY = 'kitwarden-storage-journal';
const store = createStore('kitwarden-storage', 'entries');

function commitWrites(writes: Write[]): Promise<void> {
  return store('readwrite', objectStore => {
    for (const [key, value] of writes) {
      if (value === null) {
        objectStore.delete(key);
      } else {
        objectStore.put(value, key);
      }
    }
    objectStore.transaction.commit();
    return promisifyRequest(objectStore.transaction);
  });
}

/** Reads from memory, and writes each tick's changes to IndexedDB in one transaction. */
export async function loadKeyValueStorage(): Promise<KeyValueStorage> {
  const values = new Map(await entries<string, string>(store));
  const uncommittedBatches = new Set<Write[]>();
  let openBatch: Write[] = [];

  async function flushOpenBatch(): Promise<void> {
    const batch = openBatch;
    openBatch = [];
    await commitWrites(batch).finally(() => uncommittedBatches.delete(batch));
  }

  function applyWrite([key, value]: Write): void {
    if (value === null) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
    if (openBatch.length === 0) {
      uncommittedBatches.add(openBatch);
      queueMicrotask(flushOpenBatch);
    }
    openBatch.push([key, value]);
  }

  // A reload aborts running transactions. Their writes are saved synchronously
  // to localStorage, which holds 5 MB, and replayed by the next page load.
  addEventListener('pagehide', () => {
    localStorage.setItem(
      JOURNAL_KEY,
      JSON.stringify([...uncommittedBatches].flat()),
    );
  });
  const journal: Write[] = JSON.parse(
    localStorage.getItem(JOURNAL_KEY) ?? '[]',
  );
  journal.forEach(applyWrite);
  localStorage.removeItem(JOURNAL_KEY);

  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => applyWrite([key, value]),
    removeItem: key => applyWrite([key, null]),
    getAllKeys: () => [...values.keys()],
  };
}
