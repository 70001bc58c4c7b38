import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

import type { StackParamList } from './routes';

export type StackLinking = LinkingOptions<StackParamList>;

export interface SessionLinking {
  signedIn: StackLinking;
  signedOut: StackLinking;
}

/** Anyone can write a link, so its query sets only these two route parameters, both as text. */
function restrictQuery(path: string): string {
  const [pathname, query] = path.split('?');
  const parameters = new URLSearchParams(query);
  const [code, email] = [parameters.get('code') ?? '', parameters.get('email') ?? ''];
  return `${pathname}?${new URLSearchParams({ code, email }).toString()}`;
}

/**
 * Returns the options for `join?code=&email=` and `surveys/<id>`. Each session mounts its own
 * navigator, so one result must serve them all: it opens each link once, and holds a survey link
 * until somebody is signed in.
 */
export function createLinking(): SessionLinking {
  let hasReadLaunchUrl = false;
  let deferredUrl: string | null = null;

  function consumeInitialUrl(): Promise<string | null> | string | null {
    const url = hasReadLaunchUrl ? deferredUrl : Linking.getInitialURL();
    hasReadLaunchUrl = true;
    deferredUrl = null;
    return url;
  }

  function filterSignedOutUrl(url: string): boolean {
    deferredUrl = url.includes('/surveys/') ? url : null;
    return deferredUrl === null;
  }

  const commonOptions: StackLinking = {
    prefixes: [createURL('/'), 'bargemark://'],
    getInitialURL: consumeInitialUrl,
    getStateFromPath: (path, config) => getStateFromPath(restrictQuery(path), config),
  };
  return {
    signedIn: {
      ...commonOptions,
      config: {
        initialRouteName: 'Tabs',
        screens: { Survey: 'surveys/:surveyId', AddMembership: 'join' },
      },
    },
    signedOut: {
      ...commonOptions,
      config: { initialRouteName: 'SignIn', screens: { Invitation: 'join' } },
      filter: filterSignedOutUrl,
    },
  };
}
