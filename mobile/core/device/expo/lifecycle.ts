import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../system';

export const lifecycle: AppLifecycle = {
  onChange: (handler) => {
    // iOS reports `inactive` in the app switcher, where the user can end the app without notice.
    const subscription = AppState.addEventListener('change', (state) =>
      handler(state === 'active'),
    );
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  openSystemSettings: () => Linking.openSettings(),
};
