import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { DashboardScreen } from '../screens/manager/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/manager/more/MoreScreen';
import { PatientListScreen } from '../screens/manager/patients/PatientListScreen';
import { ScheduleScreen } from '../screens/manager/schedule/ScheduleScreen';
import type { ManagerTabParams } from '../types/routes';
import { AddMenu } from './AddMenu';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<ManagerTabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} centreButton={<AddMenu />} />;
}

export function ManagerTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Patients" component={PatientListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
