import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/dependencies';

// Many tablets have no vibration motor, and a failure must not interrupt the action.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export const deviceHaptics: Haptics = {
  signalSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  signalWarning: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
  signalSelection: () => ignoreFailure(selectionAsync()),
};
