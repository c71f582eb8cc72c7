import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from '~common/navigation/routes';
import { selectIsManager } from '~features/Site/siteSelectors';
import { TabBar } from '~ui/components/shell/TabBar';
import { useAppSelector } from '~ui/hooks/useAppSelector';
import { usePendingDestination } from '~ui/hooks/usePendingDestination';
import { ControlScreen } from '~ui/screens/control/ControlScreen';
import { DashboardScreen } from '~ui/screens/dashboard/DashboardScreen';
import { FeedbackListScreen } from '~ui/screens/feedback/FeedbackListScreen';
import { SettingsScreen } from '~ui/screens/settings/SettingsScreen';
import { SpacesScreen } from '~ui/screens/spaces/SpacesScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const isManager = useAppSelector(selectIsManager);
  usePendingDestination();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {isManager && <Tab.Screen name="Dashboard" component={DashboardScreen} />}
      <Tab.Screen name="Spaces" component={SpacesScreen} />
      <Tab.Screen name="FeedbackList" component={FeedbackListScreen} />
      {isManager && <Tab.Screen name="Control" component={ControlScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
