import { randomBytes } from 'node:crypto';

export const documentPickerModule = { pick: jest.fn() };

export const htmlToPdfModule = { convert: jest.fn() };

export const imagePickerModule = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
};

export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

export const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};

export const randomValuesModule = {
  getRandomBase64: (byteCount: number) =>
    randomBytes(byteCount).toString('base64'),
};

export const shareModule = { getConstants: () => ({}), open: jest.fn() };

/** The error with which a native module's promise rejects. */
export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
