import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadCount } from '../lib/queries/threads';
import type { TabParamList } from '../lib/routes';
import { LiveScreen } from '../screens/live/LiveScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { ThreadListScreen } from '../screens/messages/ThreadListScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs() {
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Live" component={LiveScreen} />
      <Tabs.Screen name="News" component={NewsScreen} />
      <Tabs.Screen
        name="Messages"
        component={ThreadListScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
