import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { TABS_BY_ROLE, type TabName } from '@/constants/tabs';
import { useLayout } from '@/hooks/useLayout';
import { useUser } from '@/hooks/useUser';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { HomeScreen } from '../tabs/HomeScreen';
import { RepairQueueScreen } from '../tabs/RepairQueueScreen';
import { ScanScreen } from '../tabs/ScanScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  RepairQueue: RepairQueueScreen,
  Scan: ScanScreen,
  Dashboard: DashboardScreen,
  Reports: ReportsScreen,
};

export function TabNavigator(): ReactElement {
  const { role } = useUser();
  const { isTablet } = useLayout();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
