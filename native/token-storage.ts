import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { TokenStorage } from '../app/device/token-storage';

const KEYCHAIN_SERVICE = 'kitwarden.session';
const KEYCHAIN_ACCOUNT = 'token';
const INSTALL_MARKER_KEY = 'hasSavedToken';

// The keychain survives an uninstall and MMKV does not, so a token without the
// marker belongs to a previous installation.
const installation = createMMKV({ id: 'installation' });

async function clearToken(): Promise<void> {
  installation.remove(INSTALL_MARKER_KEY);
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

async function loadToken(): Promise<string | null> {
  if (!installation.contains(INSTALL_MARKER_KEY)) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function saveToken(token: string): Promise<void> {
  await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  installation.set(INSTALL_MARKER_KEY, true);
}

export const tokenStorage: TokenStorage = { loadToken, saveToken, clearToken };
