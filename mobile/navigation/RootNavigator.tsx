import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmationProvider } from '../components/feedback/Confirmation';
import { NAVIGATION_THEME } from '../constants/theme';
import { useDevice } from '../hooks/useServices';

import { authScreens } from './authScreens';
import { getLinkingOptions } from './linking';
import { MainTabs } from './MainTabs';
import { Stack } from './stack';
import { surveyScreens } from './surveyScreens';

interface RootNavigatorProps {
  isSignedIn: boolean;
}

export function RootNavigator({ isSignedIn }: RootNavigatorProps): ReactElement {
  const { crashReporter } = useDevice();
  const navigationRef = useNavigationContainerRef();
  const linking = useMemo(() => getLinkingOptions(isSignedIn), [isSignedIn]);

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
