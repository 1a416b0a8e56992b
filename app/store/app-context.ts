import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { type ApiClient, createApiClient } from '../api/api-client';
import type { Device } from '../device/device';
import { i18n } from '../i18n/i18n';
import {
  createPreferencesStore,
  type Preferences,
  type PreferencesStore,
} from './preferences-store';
import {
  createSessionStore,
  type SessionState,
  type SessionStore,
} from './session-store';

/** What exists from launch, with or without a signed-in account. */
export interface AppServices {
  device: Device;
  apiUrl: string;
  anonymousApi: ApiClient;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
}

export function createAppServices(device: Device, apiUrl: string): AppServices {
  const preferencesStore = createPreferencesStore(device.storage);
  i18n.changeLanguage(preferencesStore.getState().language);
  preferencesStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      i18n.changeLanguage(language);
    }
  });
  return {
    device,
    apiUrl,
    anonymousApi: createApiClient({ apiUrl, files: device.files }),
    preferencesStore,
    sessionStore: createSessionStore(device),
  };
}

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) {
    throw new Error('useAppServices was called outside AppContext');
  }
  return services;
}

export function useDevice(): Device {
  return useAppServices().device;
}

export function useSession<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useAppServices().sessionStore, selector);
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferencesStore } = useAppServices();
  const value = useStore(preferencesStore, preferences => preferences[name]);
  return [value, newValue => preferencesStore.setState({ [name]: newValue })];
}
