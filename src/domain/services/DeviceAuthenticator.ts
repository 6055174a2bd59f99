/** `NO_PASSCODE` means that the device has no screen lock, so no prompt was shown. */
export type AuthenticationResult = 'SUCCEEDED' | 'CANCELLED' | 'FAILED' | 'NO_PASSCODE';

export interface DeviceAuthenticator {
  /** Asks for the device's biometrics or passcode. Never rejects. The prompt changes AppState. */
  authenticate(promptMessage: string, cancelLabel: string): Promise<AuthenticationResult>;
}
