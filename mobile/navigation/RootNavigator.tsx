import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmationProvider } from '../components/feedback/Confirmation';
import { NAVIGATION_THEME } from '../constants/theme';
import { useDevice } from '../hooks/useServices';

import { accountScreens } from './accountScreens';
import { adminScreens } from './adminScreens';
import { authScreens } from './authScreens';
import { compareScreens } from './compareScreens';
import { exportScreens } from './exportScreens';
import type { StackLinking } from './linking';
import { MainTabs } from './MainTabs';
import { photoScreens } from './photoScreens';
import { Stack } from './stack';
import { surveyScreens } from './surveyScreens';

interface RootNavigatorProps {
  isSignedIn: boolean;
  linking: StackLinking;
}

export function RootNavigator({ isSignedIn, linking }: RootNavigatorProps): ReactElement {
  const { crashReporter } = useDevice();
  const navigationRef = useNavigationContainerRef();

  function handleStateChange(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) crashReporter.recordNavigation(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      onStateChange={handleStateChange}
    >
      {/* Dialogs render here, where the member's services and the navigation are in scope. */}
      <Portal.Host>
        <ConfirmationProvider>
          <Stack.Navigator screenOptions={{ header: () => null }}>
            {isSignedIn ? (
              <>
                <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
                {surveyScreens}
                {photoScreens}
                {exportScreens}
                {compareScreens}
                {adminScreens}
                {accountScreens}
              </>
            ) : (
              authScreens
            )}
          </Stack.Navigator>
        </ConfirmationProvider>
      </Portal.Host>
    </NavigationContainer>
  );
}
