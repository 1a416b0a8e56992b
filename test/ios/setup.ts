import { NativeModules } from 'react-native';
import { blobUtilModule, removeAppContainer } from './native-modules/blob-util';
import {
  documentPickerModule,
  htmlToPdfModule,
  imagePickerModule,
  keychainModule,
  notifeeModule,
  randomValuesModule,
  shareModule,
} from './native-modules/mocks';
import { networkingModule } from './native-modules/networking';

// Only the Objective-C and Swift side is replaced. Each library's own
// JavaScript runs, with its defaults and its validation.
Object.assign(NativeModules, {
  HtmlToPdf: htmlToPdfModule,
  ImagePicker: imagePickerModule,
  Networking: networkingModule,
  NotifeeApiModule: notifeeModule,
  ReactNativeBlobUtil: blobUtilModule,
  RNDocumentPicker: documentPickerModule,
  RNGetRandomValues: randomValuesModule,
  RNKeychainManager: keychainModule,
  RNShare: shareModule,
});

// MMKV keeps its data in memory under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// Without this hook, the random values polyfill assumes a remote debugger.
Object.assign(globalThis, { nativeCallSyncHook: jest.fn() });

afterEach(removeAppContainer);
