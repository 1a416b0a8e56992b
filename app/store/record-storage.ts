import type { KeyValueStorage } from '../device/key-value-storage';

/** Part of every key. A later format reads these keys to migrate them. */
const FORMAT_VERSION = 'v1';

/** JSON records of one type, each under a key of its own. */
export interface RecordStorage<Value> {
  read(key: string): Value | null;
  readAll(): Value[];
  write(key: string, value: Value): void;
  remove(key: string): void;
  removeAll(): void;
}

export function createRecordStorage<Value>(
  storage: KeyValueStorage,
  namespace: string,
): RecordStorage<Value> {
  const prefix = `${FORMAT_VERSION}/${namespace}/`;
  const listStorageKeys = (): string[] =>
    storage.getAllKeys().filter(key => key.startsWith(prefix));
  const parseRecord = (storageKey: string): Value =>
    JSON.parse(storage.getItem(storageKey) ?? 'null');
  return {
    read: key => parseRecord(prefix + key),
    readAll: () => listStorageKeys().map(parseRecord),
    write: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    remove: key => storage.removeItem(prefix + key),
    removeAll: () => listStorageKeys().forEach(key => storage.removeItem(key)),
  };
}
