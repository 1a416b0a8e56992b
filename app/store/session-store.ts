import type { User } from '@kitwarden/contract/users';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { TEMP_DIRECTORY } from '../device/file-storage';
import { createRecordStorage } from './record-storage';

export interface Session {
  token: string;
  user: User;
}

export interface SessionState {
  /** True until the keychain has been read. */
  isLoading: boolean;
  session: Session | null;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  setUser(user: User): void;
  /** Leaves the account's cache and outbox on the device. */
  endSession(token: string): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const USER_KEY = 'user';

export function createSessionStore({
  storage,
  tokenStorage,
  files,
}: Device): SessionStore {
  const userStorage = createRecordStorage<User>(storage, 'session');

  return createStore<SessionState>((set, get) => ({
    isLoading: true,
    session: null,

    async restoreSession() {
      try {
        const token = await tokenStorage.loadToken();
        const user = userStorage.read(USER_KEY);
        set({ session: token && user ? { token, user } : null });
        await files.removePath(TEMP_DIRECTORY);
      } catch (error) {
        console.warn('Restoring the session failed.', error);
      } finally {
        set({ isLoading: false });
      }
    },

    async startSession(session) {
      // A crash between these steps must not pair the token with an earlier user.
      userStorage.remove(USER_KEY);
      await tokenStorage.saveToken(session.token);
      userStorage.write(USER_KEY, session.user);
      set({ session });
    },

    // This and `endSession` ignore a late response that belongs to an earlier session.
    setUser(user) {
      const { session } = get();
      if (session?.user.id === user.id) {
        userStorage.write(USER_KEY, user);
        set({ session: { ...session, user } });
      }
    },

    async endSession(token) {
      if (get().session?.token === token) {
        userStorage.remove(USER_KEY);
        set({ session: null });
        await tokenStorage.clearToken();
        await files.removePath(TEMP_DIRECTORY);
      }
    },
  }));
}
