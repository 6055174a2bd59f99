import { suggestMethodChange, suggestMethods } from '../suggestMethods';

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

it.each([
  ['US', 'ISNA', 'SA', 'SAUDI_ARABIA'],
  ['', 'MWL', 'GB', 'MOONSIGHTING_COMMITTEE'],
  ['GB', 'MWL', 'GB', null],
  ['US', 'ISNA', 'CA', null],
  ['US', 'ISNA', '', null],
] as const)(
  'after "%s" with %s, offers for "%s": %s',
  (countryCode, method, nextCountryCode, expected) => {
    expect(suggestMethodChange({ countryCode, method }, nextCountryCode)).toBe(expected);
  },
);
