import type { Currency } from '@kitwarden/contract/money';
import type { Language } from '@kitwarden/contract/users';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ThemeMode } from '../device/device';
import type { KeyValueStorage } from '../device/key-value-storage';
import type { SortOrder } from '../gear/item-search';
import { createRecordStorage } from './record-storage';

export interface Preferences {
  language: Language;
  themeMode: ThemeMode;
  sortOrder: SortOrder;
  /** The one used last, which new prices start with. */
  currency: Currency;
}

export type PreferencesStore = StoreApi<Preferences>;

const PREFERENCES_KEY = 'device';

function getDefaultPreferences(): Preferences {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    language: locale.startsWith('hu') ? 'hu' : 'en',
    themeMode: 'system',
    sortOrder: 'newest',
    currency: /\bhu\b/i.test(locale) ? 'HUF' : 'EUR',
  };
}

/** Settings of the device, which apply before sign-in and to every account. */
export function createPreferencesStore(
  storage: KeyValueStorage,
): PreferencesStore {
  const preferenceStorage = createRecordStorage<Preferences>(
    storage,
    'preferences',
  );
  const store = createStore<Preferences>(() => ({
    ...getDefaultPreferences(),
    ...preferenceStorage.read(PREFERENCES_KEY),
  }));
  store.subscribe(preferences =>
    preferenceStorage.write(PREFERENCES_KEY, preferences),
  );
  return store;
}
