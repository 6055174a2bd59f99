import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createNativeLayoutDirection } from '../createNativeLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

/** Returns the list that records the native calls in order. */
function mockDirection(isRtl: boolean): string[] {
  const calls: string[] = [];
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => calls.push(`allow ${value}`));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => calls.push(`force ${value}`));
  jest.mocked(reloadAppAsync).mockImplementation(async () => void calls.push('reload'));
  return calls;
}

afterEach(() => jest.restoreAllMocks());

it.each([true, false])('returns %s from I18nManager.isRTL', (isRtl) => {
  mockDirection(isRtl);
  expect(createNativeLayoutDirection().isRtl()).toBe(isRtl);
});

it.each([true, false])('stores both flags as %s and then reloads', async (isRtl) => {
  const calls = mockDirection(!isRtl);
  await createNativeLayoutDirection().setRtl(isRtl);
  expect(calls).toEqual([`allow ${isRtl}`, `force ${isRtl}`, 'reload']);
});

it('does not reload when the direction is unchanged', async () => {
  const calls = mockDirection(true);
  await createNativeLayoutDirection().setRtl(true);
  expect(calls).toEqual(['allow true', 'force true']);
});
