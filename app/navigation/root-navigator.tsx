import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { ApiContext } from '../api/api-context';
import { AccountProvider } from '../components/providers/account-provider';
import { SheetHost } from '../components/sheets/sheet-host';
import { SignInScreen } from '../screens/auth/sign-in-screen';
import { PrivacyScreen } from '../screens/main/settings/privacy-screen';
import { SplashScreen } from '../screens/splash/splash-screen';
import { useAppServices, useSession } from '../store/app-context';
import { createNavigationTheme } from '../theme/library-themes';
import { useAppColorScheme } from '../theme/theme-context';
import { MainNavigator } from './main-navigator';
import { Stack, STACK_OPTIONS } from './stack';

export function RootNavigator(): ReactElement {
  const { anonymousApi } = useAppServices();
  const isLoading = useSession(state => state.isLoading);
  const session = useSession(state => state.session);
  const colorScheme = useAppColorScheme();
  const theme = useMemo(
    () => createNavigationTheme(colorScheme),
    [colorScheme],
  );

  if (isLoading) {
    return <SplashScreen />;
  }
  return (
    // The key discards every screen and store of the previous session.
    <NavigationContainer
      key={session?.token}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {session ? (
        <AccountProvider session={session}>
          <SheetHost>
            <MainNavigator hasAlias={session.user.alias !== null} />
          </SheetHost>
        </AccountProvider>
      ) : (
        <ApiContext value={anonymousApi}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Navigator>
        </ApiContext>
      )}
    </NavigationContainer>
  );
}
