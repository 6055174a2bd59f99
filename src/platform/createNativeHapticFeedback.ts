import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticFeedback, HapticStyle } from '../domain/services/HapticFeedback';

const IMPACT_STYLES: Record<HapticStyle, ImpactFeedbackStyle> = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  // The library's success notification vibrates twice, and a reached target is one pulse.
  success: ImpactFeedbackStyle.Heavy,
};

export function createNativeHapticFeedback(): HapticFeedback {
  return {
    pulse(style) {
      // Haptics only accompany visible feedback, so a device without a vibrator is not an error.
      impactAsync(IMPACT_STYLES[style]).catch(() => undefined);
    },
  };
}
