import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmationProvider } from '../components/feedback/Confirmation';
import { DialogHost } from '../components/feedback/DialogHost';
import { NAVIGATION_THEME } from '../constants/theme';
import { useDevice } from '../hooks/useServices';

import { accountScreens } from './accountScreens';
import { adminScreens } from './adminScreens';
import { authScreens } from './authScreens';
import type { StackLinking } from './linking';
import { MainTabs } from './MainTabs';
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
      <DialogHost>
        <ConfirmationProvider>
          <Stack.Navigator screenOptions={{ header: () => null }}>
            {isSignedIn ? (
              <>
                <Stack.Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
                {surveyScreens}
                {adminScreens}
                {accountScreens}
              </>
            ) : (
              authScreens
            )}
          </Stack.Navigator>
        </ConfirmationProvider>
      </DialogHost>
    </NavigationContainer>
  );
}
