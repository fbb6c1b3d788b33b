import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useProfile } from '../context/ProfileContext';
import { useTranslation } from '../i18n/useTranslation';
import { ManagerHomeScreen } from '../screens/manager/home/ManagerHomeScreen';
import { InboxScreen } from '../screens/manager/inbox/InboxScreen';
import { MoreScreen } from '../screens/manager/more/MoreScreen';
import { ScheduleBuilderScreen } from '../screens/manager/schedule/ScheduleBuilderScreen';
import { TeamScreen } from '../screens/manager/team/TeamScreen';
import { ProfileScreen } from '../screens/shared/profile/ProfileScreen';
import { StaffHomeScreen } from '../screens/staff/home/StaffHomeScreen';
import { MyScheduleScreen } from '../screens/staff/my-schedule/MyScheduleScreen';
import { ReportScreen } from '../screens/staff/report/ReportScreen';
import { RequestsScreen } from '../screens/staff/requests/RequestsScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;

const tabs = {
  Home: { labelKey: 'common.tab.home', icon: 'home' },
  Schedule: { labelKey: 'common.tab.schedule', icon: 'calendar' },
  Requests: { labelKey: 'common.tab.requests', icon: 'sunny' },
  Report: { labelKey: 'common.tab.report', icon: 'megaphone' },
  ProfileTab: { labelKey: 'common.tab.profile', icon: 'person' },
  Team: { labelKey: 'common.tab.team', icon: 'people' },
  Inbox: { labelKey: 'common.tab.inbox', icon: 'file-tray' },
  More: { labelKey: 'common.tab.more', icon: 'grid' },
} as const;

export function RoleTabs() {
  const t = useTranslation();
  const { role } = useProfile();
  const insets = useSafeAreaInsets();

  function getTabOptions({ route }: { route: { name: keyof TabParamList } }): BottomTabNavigationOptions {
    const { labelKey, icon } = tabs[route.name];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: t(labelKey),
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'muted'} />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant="micro"
          color={focused ? 'primary' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="-mx-1"
        >
          {t(labelKey)}
        </Text>
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={getTabOptions}>
      {role === 'staff' ? (
        <Tabs.Group navigationKey="staff">
          <Tabs.Screen name="Home" component={StaffHomeScreen} />
          <Tabs.Screen name="Schedule" component={MyScheduleScreen} />
          <Tabs.Screen name="Requests" component={RequestsScreen} />
          <Tabs.Screen name="Report" component={ReportScreen} />
          <Tabs.Screen name="ProfileTab" component={ProfileScreen} />
        </Tabs.Group>
      ) : (
        <Tabs.Group navigationKey="manager">
          <Tabs.Screen name="Home" component={ManagerHomeScreen} />
          <Tabs.Screen name="Schedule" component={ScheduleBuilderScreen} />
          <Tabs.Screen name="Team" component={TeamScreen} />
          <Tabs.Screen name="Inbox" component={InboxScreen} />
          <Tabs.Screen name="More" component={MoreScreen} />
        </Tabs.Group>
      )}
    </Tabs.Navigator>
  );
}
