import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../app/device/key-value-storage';

const mmkv = createMMKV({ id: 'app' });

export const keyValueStorage: KeyValueStorage = {
  getItem: key => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: key => mmkv.remove(key),
  getAllKeys: () => mmkv.getAllKeys(),
};
