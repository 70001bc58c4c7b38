import type { Unsubscribe } from './system';

export interface PushMessage {
  surveyId: string | null;
  /** True if the user tapped the notification, including a tap that launched the app. */
  wasTapped: boolean;
}

export interface PushGateway {
  /** Resolves to the device's push token, or to null where push is unavailable or denied. */
  register: () => Promise<string | null>;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
}
