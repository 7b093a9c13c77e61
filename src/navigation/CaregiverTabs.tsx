import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { HoursScreen } from '../screens/caregiver/hours/HoursScreen';
import { MyScheduleScreen } from '../screens/caregiver/schedule/MyScheduleScreen';
import { TodayScreen } from '../screens/caregiver/today/TodayScreen';
import { AccountScreen } from '../screens/common/account/AccountScreen';
import { MyTasksScreen } from '../screens/common/tasks/MyTasksScreen';
import type { CaregiverTabParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<CaregiverTabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function CaregiverTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="MySchedule" component={MyScheduleScreen} />
      <Tabs.Screen name="MyTasks" component={MyTasksScreen} />
      <Tabs.Screen name="Hours" component={HoursScreen} />
      <Tabs.Screen name="Profile" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
