import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway, PushMessage } from '../pushGateway';

import { awaitWithTimeout } from './awaitWithTimeout';

// iOS does not answer a token request while it is offline.
const TOKEN_TIMEOUT_MS = 15_000;

async function requestToken(): Promise<string | null> {
  // The token comes first, so that a build without push never asks for the permission.
  const token = await awaitWithTimeout(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
  if (Platform.OS === 'android') {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('surveys', {
      name: 'Surveys',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? String(token.data) : null;
}

function createMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  const surveyId = request.content.data?.surveyId;
  return { surveyId: typeof surveyId === 'string' ? surveyId : null, wasTapped };
}

export const pushGateway: PushGateway = {
  // The request rejects in Expo Go on Android, and in a build without push credentials.
  register: () => requestToken().catch(() => null),

  onMessage: (handler) => {
    function handleTap({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber, after a change of member, would get the same tap.
      Notifications.clearLastNotificationResponse();
      handler(createMessage(notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(createMessage(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
