import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../services/phone';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function createHaptics(): Haptics {
  return {
    playFeedback(feedback) {
      // Haptics only repeat what the screen shows, so a failure needs no handling.
      notificationAsync(FEEDBACK_TYPES[feedback]).catch(() => {});
    },
  };
}
