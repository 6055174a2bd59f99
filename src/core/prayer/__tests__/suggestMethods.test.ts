import { suggestMethods } from '../suggestMethods';

test.each([
  ['GB', 'MOONSIGHTING_COMMITTEE', 'STANDARD'],
  ['SA', 'SAUDI_ARABIA', 'STANDARD'],
  ['US', 'ISNA', 'STANDARD'],
  ['TR', 'TURKEY', 'STANDARD'],
  ['ID', 'INDONESIA', 'STANDARD'],
  ['PK', 'KARACHI', 'HANAFI'],
  ['UZ', 'MWL', 'HANAFI'],
  ['DE', 'MWL', 'STANDARD'],
  ['', 'MWL', 'STANDARD'],
])('country code "%s" gives %s and the %s Asr', (countryCode, method, asr) => {
  expect(suggestMethods(countryCode)).toEqual({ method, asr });
});
