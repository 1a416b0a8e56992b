import { tokenStorage } from '../../../native/token-storage';
import { createNativeError, keychainModule } from '../native-modules/mocks';

let keychainPassword: string | null;

beforeEach(() => {
  keychainPassword = null;
  keychainModule.getGenericPasswordForOptions.mockImplementation(async () =>
    keychainPassword === null
      ? false
      : { password: keychainPassword, storage: 'keychain' },
  );
  keychainModule.setGenericPasswordForOptions.mockImplementation(
    async (_options, _username, password) => {
      keychainPassword = password;
      return { storage: 'keychain' };
    },
  );
  keychainModule.resetGenericPasswordForOptions.mockImplementation(async () => {
    keychainPassword = null;
    return true;
  });
});

afterEach(() => tokenStorage.clearToken());

test('loads the saved token', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.loadToken()).toBe('token-1');
});

test('restricts the token to this device', async () => {
  await tokenStorage.saveToken('token-1');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('clearing deletes the keychain entry', async () => {
  await tokenStorage.saveToken('token-1');

  await tokenStorage.clearToken();

  expect(keychainPassword).toBeNull();
});

test('deletes a token left by a previous installation', async () => {
  keychainPassword = 'stale-token';

  expect(await tokenStorage.loadToken()).toBeNull();
  expect(keychainPassword).toBeNull();
});

test('loads null when a backup restored the app data without the keychain entry', async () => {
  await tokenStorage.saveToken('token-1');
  keychainPassword = null;

  expect(await tokenStorage.loadToken()).toBeNull();
});

test('rejects when the keychain denies access', async () => {
  await tokenStorage.saveToken('token-1');
  const error = createNativeError('-25308', 'User interaction is not allowed.');
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(tokenStorage.loadToken()).rejects.toBe(error);
});
