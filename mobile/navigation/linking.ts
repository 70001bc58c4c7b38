import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { StackParamList } from './routes';

/** Returns the deep links: `surveys/<id>` when signed in, `join?code=&email=` when signed out. */
export function getLinkingOptions(isSignedIn: boolean): LinkingOptions<StackParamList> {
  return {
    prefixes: [createURL('/'), 'bargemark://'],
    config: isSignedIn
      ? {
          initialRouteName: 'Tabs',
          screens: {
            Survey: { path: 'surveys/:surveyId', parse: { initialFields: () => undefined } },
          },
        }
      : { initialRouteName: 'SignIn', screens: { CreateAccount: 'join' } },
  };
}
