import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { AuthorizationStatus } from '@notifee/react-native';
import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { removeGlobalsMissingInHermes } from '../hermes-globals';
import { notifeeModule } from '../native-modules/mocks';

// The library is a facade over Nitro objects, so it is mocked as a whole.
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const IPHONE_WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** The preset skips the start-up code that installs XMLHttpRequest, FormData and URL. */
function installDeviceGlobals() {
  removeGlobalsMissingInHermes();
  jest.requireActual('react-native/Libraries/Core/setUpNavigator');
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
}

function mockNativeModules() {
  NativeModules.RNCSafeAreaContext = {
    getConstants: () => ({ initialWindowMetrics: IPHONE_WINDOW_METRICS }),
  };
  notifeeModule.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
}

/** Runs index.js, and renders its component as SceneDelegate.swift does. */
export function launchApp(apiUrl: string) {
  installDeviceGlobals();
  mockNativeModules();
  // Responses of a real server arrive at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../../index');

  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();
  render(<Root apiUrl={apiUrl} />);
}
