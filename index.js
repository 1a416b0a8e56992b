import './native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './app/App';
import { name as appName } from './app.json';
import { createIosDevice } from './native/ios-device';

const device = createIosDevice();

/** `apiUrl` is an initial property, set in SceneDelegate.swift. */
function Root({ apiUrl }) {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
