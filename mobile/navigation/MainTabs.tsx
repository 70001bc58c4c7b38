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
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SurveyListScreen } from '../screens/surveyList/SurveyListScreen';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 64;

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

export function MainTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        header: () => null,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, marginHorizontal: -5 },
        tabBarIconStyle: { height: 32, marginBottom: 2 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      <Tabs.Screen
        name="Surveys"
        component={SurveyListScreen}
        options={getTabOptions('clipboard-list-outline')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions('account-outline')}
      />
    </Tabs.Navigator>
  );
}
