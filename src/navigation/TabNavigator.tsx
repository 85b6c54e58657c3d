import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAlertBadgeCount } from '../hooks/useAlertBadgeCount';
import { useNotificationRouting } from '../hooks/useNotificationRouting';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { CrewScreen } from '../screens/crew/CrewScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const alertCount = useAlertBadgeCount();
  useNotificationRouting();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Crew" component={CrewScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} options={{ tabBarBadge: alertCount }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
