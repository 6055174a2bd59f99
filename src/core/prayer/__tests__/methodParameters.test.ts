import { getMethodAngles } from '../methodParameters';

test.each([
  ['MWL', 18, 17, null],
  ['ISNA', 15, 15, null],
  ['EGYPT', 19.5, 17.5, null],
  ['KARACHI', 18, 18, null],
  ['UMM_AL_QURA', 18.5, null, 90],
  ['SAUDI_ARABIA', 18.5, null, 90],
  ['INDONESIA', 20, 18, null],
  ['CUSTOM', 12, 13, null],
] as const)('getMethodAngles describes %s', (method, fajrAngle, ishaAngle, ishaIntervalMinutes) => {
  expect(getMethodAngles({ method, customFajrAngle: 12, customIshaAngle: 13 })).toEqual({
    fajrAngle,
    ishaAngle,
    ishaIntervalMinutes,
  });
});
