import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../domain/services/ScreenPrivacy';

const MAX_BLUR_INTENSITY = 1;

function applyProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // Android's FLAG_SECURE blanks the app switcher's preview, and also blocks screenshots.
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export function createNativeScreenPrivacy(): ScreenPrivacy {
  return {
    setEnabled(isEnabled) {
      // Android rejects if the activity is destroyed. There is no window to protect then.
      applyProtection(isEnabled).catch(() => undefined);
    },
  };
}
