import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ToastHost } from './components/common/toast-host';
import { ThemeProvider } from './components/providers/theme-provider';
import type { Device } from './device/device';
import { RootNavigator } from './navigation/root-navigator';
import { AppContext, createAppServices } from './store/app-context';

interface AppProps {
  device: Device;
  /** The server's absolute address. */
  apiUrl: string;
}

export function App({ device, apiUrl }: AppProps): ReactElement {
  const [services] = useState(() => createAppServices(device, apiUrl));
  useEffect(() => {
    services.sessionStore.getState().restoreSession();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={services}>
          <ThemeProvider>
            <RootNavigator />
            <ToastHost />
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
