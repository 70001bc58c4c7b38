import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../system';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback: (kind) => {
    // No action depends on its feedback, so a failure is ignored.
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
