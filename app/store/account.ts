import { accountRoutes } from '@kitwarden/contract/routes/accounts';
import type { Profile } from '@kitwarden/contract/users';
import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { type ApiClient, createApiClient } from '../api/api-client';
import {
  createLiveConnection,
  type LiveConnection,
} from '../api/live-connection';
import { createQueryClient } from '../api/query-client';
import type { AppServices } from './app-context';
import { createGearListStore, type GearListStore } from './gear-list-store';
import { createGearReplica, type GearReplica } from './gear-replica';

/** Everything that belongs to one sign-in. Nothing in it is shared with the next. */
export interface Account extends GearReplica {
  api: ApiClient;
  live: LiveConnection;
  queryClient: QueryClient;
  gearListStore: GearListStore;
  /** Unsent messages by thread or flag. The key makes resending one safe after a lost response. */
  messageDrafts: Map<string, { text: string; idempotencyKey: string }>;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  /** Keeps unsent changes for the next sign-in to this account. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccount(
  { device, apiUrl, sessionStore }: AppServices,
  userId: string,
  token: string,
): Account {
  const { setUser, endSession } = sessionStore.getState();
  const api = createApiClient({
    apiUrl,
    token,
    files: device.files,
    // The account may be deleted, or this device signed out because it was stolen.
    onUnauthorized: eraseCacheAndEndSession,
  });
  const replica = createGearReplica(device, api, userId);

  async function eraseCacheAndEndSession(): Promise<void> {
    // A late 401 must not erase the cache of a later session.
    if (sessionStore.getState().session?.token === token) {
      await replica.eraseCache().finally(() => endSession(token));
    }
  }

  return {
    ...replica,
    api,
    // The sync finds out whether the device is offline or the token was revoked.
    live: createLiveConnection(apiUrl, token, replica.syncEngine.syncNow),
    queryClient: createQueryClient(),
    gearListStore: createGearListStore(),
    messageDrafts: new Map(),

    async updateProfile(changes) {
      setUser(await api.callRoute(accountRoutes.updateUser, { body: changes }));
    },

    async signOut() {
      // Offline the token cannot be revoked, but its only copy is erased.
      await api.callRoute(accountRoutes.deleteSession, {}).catch(noop);
      await eraseCacheAndEndSession();
    },

    async deleteAccount() {
      await api.callRoute(accountRoutes.deleteUser, {});
      const { entries, removeEntries } = replica.outboxStore.getState();
      removeEntries(entries.map(entry => entry.id));
      await eraseCacheAndEndSession();
    },
  };
}
