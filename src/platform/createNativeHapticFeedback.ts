import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticFeedback, HapticStyle } from '../domain/services/HapticFeedback';

const EFFECTS: Record<HapticStyle, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createNativeHapticFeedback(): HapticFeedback {
  return {
    pulse(style) {
      // Haptics only accompany visible feedback, so a device without a vibrator is not an error.
      EFFECTS[style]().catch(() => undefined);
    },
  };
}
