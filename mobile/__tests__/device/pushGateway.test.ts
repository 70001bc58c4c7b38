import * as Notifications from 'expo-notifications';

import { pushGateway } from '../../core/device/expo/pushGateway';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const removeSubscription = jest.fn();

function buildNotification(data = { surveyId: 'survey-1' }) {
  return { request: { content: { data } } };
}

function collectMessages() {
  const messages = [];
  pushGateway.onMessage((message) => messages.push(message));
  return messages;
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeSubscription });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('register', () => {
  test('returns the device token when the permission is granted', async () => {
    expect(await pushGateway.register()).toBe('device-token');
  });

  test('returns null when the permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await pushGateway.register()).toBeNull();
  });

  test('returns null without a permission prompt where push is unavailable', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Removed from Expo Go'));

    const token = await pushGateway.register();

    expect(token).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns null when no token arrives before the timeout', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = pushGateway.register();
    jest.runAllTimers();

    await expect(token).resolves.toBeNull();
  });
});

describe('onMessage', () => {
  test('delivers a notification that arrives in the foreground', () => {
    const messages = collectMessages();

    emitEvent(Notifications.addNotificationReceivedListener, buildNotification());

    expect(messages).toEqual([{ surveyId: 'survey-1', wasTapped: false }]);
  });

  test('delivers a tap', () => {
    const messages = collectMessages();

    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: buildNotification(),
    });

    expect(messages).toEqual([{ surveyId: 'survey-1', wasTapped: true }]);
  });

  test('delivers the tap that launched the app to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: buildNotification(),
    });

    const firstMessages = collectMessages();
    const secondMessages = collectMessages();

    expect(firstMessages).toEqual([{ surveyId: 'survey-1', wasTapped: true }]);
    expect(secondMessages).toEqual([]);
  });

  test.each([null, {}, { surveyId: 7 }])('delivers no surveyId for the data %j', (data) => {
    const messages = collectMessages();

    emitEvent(Notifications.addNotificationReceivedListener, buildNotification(data));

    expect(messages).toEqual([{ surveyId: null, wasTapped: false }]);
  });

  test('removes both listeners on unsubscribe', () => {
    const unsubscribe = pushGateway.onMessage(() => {});

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
