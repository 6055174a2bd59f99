import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthenticator } from '../domain/services/DeviceAuthenticator';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export function createNativeDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticate(promptMessage, cancelLabel) {
      try {
        // `isEnrolledAsync` reports only biometrics. The level also covers a passcode.
        if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'NO_PASSCODE';
        const result = await authenticateAsync({
          promptMessage,
          cancelLabel,
          disableDeviceFallback: false,
        });
        if (result.success) return 'SUCCEEDED';
        return CANCELLATION_ERRORS.includes(result.error) ? 'CANCELLED' : 'FAILED';
      } catch {
        return 'FAILED';
      }
    },
  };
}
