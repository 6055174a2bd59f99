import { impactAsync } from 'expo-haptics';

import { createNativeHapticFeedback } from '../createNativeHapticFeedback';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it.each(['light', 'medium'] as const)('plays a %s impact', (style) => {
  createNativeHapticFeedback().pulse(style);
  expect(jest.mocked(impactAsync).mock.calls).toEqual([[style]]);
});

it('plays one heavy impact for success', () => {
  createNativeHapticFeedback().pulse('success');
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['heavy']]);
});

it('handles a rejection from the library', () => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);
  createNativeHapticFeedback().pulse('light');
  expect(catchSpy).toHaveBeenCalledTimes(1);
});
