import { canViewReports } from '@bargemark/domain';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui/Icon';
import { COLORS } from '../constants/colors';
import type { IconName } from '../constants/statusStyles';
import { usePhotoRecovery } from '../hooks/usePhotoRecovery';
import { usePushMessages } from '../hooks/usePushMessages';
import { useMember } from '../hooks/useServices';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { AdminHubScreen } from '../screens/admin/AdminHubScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SurveyListScreen } from '../screens/surveyList/SurveyListScreen';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 64;
const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<TabParamList>();

function getTabOptions(icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <View
        className={`h-8 w-14 items-center justify-center rounded-2xl ${focused ? 'bg-primaryTint' : 'bg-surface'}`}
      >
        <Icon name={icon} color={focused ? 'primary' : 'muted'} />
      </View>
    ),
  };
}

function getUnreadOptions(unreadCount: number): BottomTabNavigationOptions {
  if (unreadCount === 0) return {};
  return {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarBadgeStyle: { start: 22, end: 'auto', fontSize: 11 },
    tabBarAccessibilityLabel: `Notifications, ${unreadCount} unread`,
  };
}

export function MainTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { role } = useMember();
  const unreadCount = useUnreadCount();
  usePushMessages();
  usePhotoRecovery();

  return (
    <Tabs.Navigator
      screenOptions={{
        header: () => null,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        // With five tabs on a small phone, a label needs its item's padding too.
        tabBarLabelStyle: { fontSize: 11, marginHorizontal: -5, maxWidth: '125%' },
        tabBarIconStyle: { height: 32, marginBottom: 2 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen
        name="Surveys"
        component={SurveyListScreen}
        options={getTabOptions('clipboard-list-outline')}
      />
      {role !== 'admin' && (
        <Tabs.Screen
          name="Compare"
          component={CompareScreen}
          options={getTabOptions('compare-horizontal')}
        />
      )}
      {canViewReports(role) && (
        <Tabs.Screen
          name="Reports"
          component={ReportsScreen}
          options={getTabOptions('chart-bar')}
        />
      )}
      {role === 'admin' ? (
        <Tabs.Screen
          name="Admin"
          component={AdminHubScreen}
          options={getTabOptions('cog-outline')}
        />
      ) : (
        <Tabs.Screen
          name="Notifications"
          component={NotificationsScreen}
          options={{ ...getTabOptions('bell-outline'), ...getUnreadOptions(unreadCount) }}
        />
      )}
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions('account-outline')}
      />
    </Tabs.Navigator>
  );
}
