import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createNativeScreenPrivacy } from '../createNativeScreenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
}));

const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

it('enables full blur on iOS and the secure flag on Android', () => {
  createNativeScreenPrivacy().setEnabled(true);
  expect(jest.mocked(enableAppSwitcherProtectionAsync).mock.calls).toEqual(isIos ? [[1]] : []);
  expect(jest.mocked(preventScreenCaptureAsync).mock.calls).toEqual(isIos ? [] : [[]]);
});

it('disables the protection of the platform', () => {
  createNativeScreenPrivacy().setEnabled(false);
  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
