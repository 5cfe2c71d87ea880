import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { type IconName, TabBar } from 'src/components/common';
import { DashboardScreen } from 'src/components/screens/admin/Dashboard';
import { EntriesScreen } from 'src/components/screens/entries/Entries';
import { FeedbackScreen } from 'src/components/screens/feedback/Feedback';
import { HomeScreen } from 'src/components/screens/home/Home';
import { LockerScreen } from 'src/components/screens/locker/Locker';
import { QuotationsScreen } from 'src/components/screens/quotations/Quotations';
import { useCurrentUser } from 'src/hooks/services';

import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Admin: 'chart-box-outline',
  Home: 'home-outline',
  Entries: 'notebook-outline',
  Quotes: 'file-document-outline',
  Locker: 'folder-outline',
  Feedback: 'message-alert-outline',
};

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} icons={TAB_ICONS} />;
}

export function MainTabs() {
  const isManager = useCurrentUser().role === 'manager';
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {isManager && <Tabs.Screen name="Admin" component={DashboardScreen} />}
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Entries" component={EntriesScreen} />
      <Tabs.Screen name="Quotes" component={QuotationsScreen} />
      <Tabs.Screen name="Locker" component={LockerScreen} />
      {!isManager && <Tabs.Screen name="Feedback" component={FeedbackScreen} />}
    </Tabs.Navigator>
  );
}
