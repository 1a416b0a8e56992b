import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type Route,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AboveTabBarContext } from '../components/common/screen';
import { useIsWideLayout } from '../hooks/use-layout';
import { SettingsScreen } from '../screens/main/settings/settings-screen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './tab-bar';
import { CheckTab, GearTab, InboxTab } from './tab-stacks';
import { useNotifications } from './use-notifications';

const Tab = createBottomTabNavigator<TabParams>();

/** These take the whole of a phone's screen. */
const FULL_SCREEN_ROUTES = ['ItemDetail', 'Thread'];

export function TabNavigator(): ReactElement {
  const isWideLayout = useIsWideLayout();
  useNotifications();

  function hasTabBar(tabRoute: Partial<Route<string>> = {}): boolean {
    return (
      isWideLayout ||
      !FULL_SCREEN_ROUTES.includes(getFocusedRouteNameFromRoute(tabRoute) ?? '')
    );
  }

  function renderTabBar(props: BottomTabBarProps): ReactElement | null {
    return hasTabBar(props.state.routes[props.state.index]) ? (
      <TabBar {...props} />
    ) : null;
  }

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <AboveTabBarContext value={hasTabBar(route)}>
          {children}
        </AboveTabBarContext>
      )}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="GearTab" component={GearTab} />
      <Tab.Screen name="CheckTab" component={CheckTab} />
      <Tab.Screen name="InboxTab" component={InboxTab} />
      <Tab.Screen name="SettingsTab" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
