import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createNativeDeviceAuthenticator } from '../createNativeDeviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

function authenticate() {
  return createNativeDeviceAuthenticator().authenticate('Reason', 'Cancel');
}

beforeEach(() => {
  jest.mocked(authenticateAsync).mockReset().mockResolvedValue({ success: true });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

it('prompts on a device that has a passcode but no biometrics', async () => {
  expect(await authenticate()).toBe('SUCCEEDED');
  expect(jest.mocked(authenticateAsync).mock.calls).toEqual([
    [{ promptMessage: 'Reason', cancelLabel: 'Cancel', disableDeviceFallback: false }],
  ]);
});

it('returns NO_PASSCODE without a prompt on a device without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await authenticate()).toBe('NO_PASSCODE');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

it.each([
  ['user_cancel', 'CANCELLED'],
  ['system_cancel', 'CANCELLED'],
  ['app_cancel', 'CANCELLED'],
  ['lockout', 'FAILED'],
  ['not_available', 'FAILED'],
  ['authentication_failed', 'FAILED'],
] as const)('maps the error %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  expect(await authenticate()).toBe(expected);
});

it('returns FAILED if the library rejects', async () => {
  jest.mocked(getEnrolledLevelAsync).mockRejectedValue(new Error('no activity'));
  expect(await authenticate()).toBe('FAILED');
});
