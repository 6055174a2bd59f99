import * as adhan from 'adhan';

import { createDefaultSettings } from '../../settings/createDefaultSettings';
import type { CalculationMethod, LocatedSettings } from '../../settings/settingsSchema';
import { addDays, convertToDeviceDate, listDates, MINUTE_MS } from '../../time/isoDate';
import { getZonedDate } from '../../time/zonedTime';
import { calculatePrayerTimes } from '../calculatePrayerTimes';
import { TIME_NAMES } from '../prayerNames';
import {
  ANKARA,
  countMinutesBetween,
  createLocation,
  createOffsets,
  createSettings,
  DOHA,
  getErrorMinutes,
  LONDON,
  MAKKAH,
  TEHRAN,
  TROMSO,
} from './prayerFixtures';
import type { TestLocation } from './prayerFixtures';

const DATE = '2027-01-10';
const YEAR_DATES = listDates({ start: '2027-01-01', end: '2027-12-31' });
const JAKARTA = createLocation(-6.2146, 106.8451, 'Asia/Jakarta');
const EDINBURGH = createLocation(55.9521, -3.1965, 'Europe/London');

function listTimes(date: string, settings: LocatedSettings): number[] {
  const times = calculatePrayerTimes(date, settings);
  return TIME_NAMES.map((timeName) => times[timeName]);
}

function listAdhanTimes(
  date: string,
  location: TestLocation,
  parameters: adhan.CalculationParameters,
): number[] {
  const coordinates = new adhan.Coordinates(location.latitude, location.longitude);
  const times = new adhan.PrayerTimes(coordinates, convertToDeviceDate(date), parameters);
  // adhan's rounding keeps the milliseconds of a night fraction.
  return TIME_NAMES.map((timeName) => times[timeName].setUTCMilliseconds(0));
}

function listDifferenceMinutes(baseTimes: number[], times: number[]): number[] {
  return times.map((instantMs, index) => countMinutesBetween(baseTimes[index], instantMs));
}

describe('methods', () => {
  test.each<[CalculationMethod, TestLocation, () => adhan.CalculationParameters]>([
    ['TURKEY', ANKARA, adhan.CalculationMethod.Turkey],
    ['DUBAI', DOHA, adhan.CalculationMethod.Dubai],
    ['QATAR', DOHA, adhan.CalculationMethod.Qatar],
    ['KUWAIT', DOHA, adhan.CalculationMethod.Kuwait],
    ['SINGAPORE', JAKARTA, adhan.CalculationMethod.Singapore],
    ['TEHRAN', TEHRAN, adhan.CalculationMethod.Tehran],
  ])('%s equals the adhan preset on every date of a year', (method, location, createParameters) => {
    const settings = createSettings(location, { method });
    expect(YEAR_DATES.map((date) => listTimes(date, settings))).toEqual(
      YEAR_DATES.map((date) => listAdhanTimes(date, location, createParameters())),
    );
  });

  test.each([LONDON, EDINBURGH])(
    'MOONSIGHTING_COMMITTEE has the Fajr and Isha of adhan all year at latitude $latitude',
    (location) => {
      const settings = createSettings(location, {
        method: 'MOONSIGHTING_COMMITTEE',
        highLatitudeRule: 'SEVENTH_OF_NIGHT',
      });
      for (const date of YEAR_DATES) {
        const expectedTimes = listAdhanTimes(
          date,
          location,
          adhan.CalculationMethod.MoonsightingCommittee(),
        );
        expect(calculatePrayerTimes(date, settings)).toMatchObject({
          fajr: expectedTimes[0],
          isha: expectedTimes[5],
        });
      }
    },
  );

  test.each<[CalculationMethod, () => adhan.CalculationParameters]>([
    ['MWL', adhan.CalculationMethod.MuslimWorldLeague],
    ['ISNA', adhan.CalculationMethod.NorthAmerica],
    ['EGYPT', adhan.CalculationMethod.Egyptian],
    ['KARACHI', adhan.CalculationMethod.Karachi],
  ])('%s omits the minute that adhan adds to Dhuhr', (method, createParameters) => {
    const adhanTimes = listAdhanTimes(DATE, MAKKAH, createParameters());
    const times = listTimes(DATE, createSettings(MAKKAH, { method }));
    expect(listDifferenceMinutes(adhanTimes, times)).toEqual([0, 0, -1, 0, 0, 0]);
  });

  test('MALAYSIA adds its margins to the 18° times', () => {
    const baseTimes = listAdhanTimes(DATE, JAKARTA, new adhan.CalculationParameters(null, 18, 18));
    const times = listTimes(DATE, createSettings(JAKARTA, { method: 'MALAYSIA' }));
    expect(listDifferenceMinutes(baseTimes, times)).toEqual([2, -1, 2, 2, 2, 2]);
  });

  test('INDONESIA adds its margins to the 20° and 18° times rounded up', () => {
    const parameters = new adhan.CalculationParameters(null, 20, 18);
    parameters.rounding = adhan.Rounding.Up;
    const times = listTimes(DATE, createSettings(JAKARTA, { method: 'INDONESIA' }));
    expect(listDifferenceMinutes(listAdhanTimes(DATE, JAKARTA, parameters), times)).toEqual([
      2, -4, 3, 2, 3, 2,
    ]);
  });

  test('CUSTOM uses the angles in the settings', () => {
    const settings = createSettings(MAKKAH, {
      method: 'CUSTOM',
      customFajrAngle: 12,
      customIshaAngle: 13.5,
    });
    expect(listTimes(DATE, settings)).toEqual(
      listAdhanTimes(DATE, MAKKAH, new adhan.CalculationParameters(null, 12, 13.5)),
    );
  });

  test.each<[CalculationMethod, string, number, number]>([
    ['UMM_AL_QURA', '2027-02-15', 0, 90],
    ['SAUDI_ARABIA', '2027-02-06', 0, 90],
    ['SAUDI_ARABIA', '2027-02-07', 0, 120],
    ['SAUDI_ARABIA', '2027-03-07', 0, 120],
    ['SAUDI_ARABIA', '2027-03-08', 0, 90],
    ['SAUDI_ARABIA', '2027-02-07', -1, 90],
    ['SAUDI_ARABIA', '2027-03-08', -1, 120],
  ])(
    '%s on %s with hijriAdjust %i has Isha %i minutes after Maghrib',
    (method, date, hijriAdjust, expectedMinutes) => {
      const { maghrib, isha } = calculatePrayerTimes(
        date,
        createSettings(MAKKAH, { method, hijriAdjust }),
      );
      expect(countMinutesBetween(maghrib, isha)).toBe(expectedMinutes);
    },
  );

  test('HANAFI moves Asr later and changes no other time', () => {
    const standardTimes = listTimes(DATE, createSettings(LONDON));
    const hanafiTimes = listTimes(DATE, createSettings(LONDON, { asr: 'HANAFI' }));
    expect(listDifferenceMinutes(standardTimes, hanafiTimes).map(Math.sign)).toEqual([
      0, 0, 0, 1, 0, 0,
    ]);
  });
});

describe('offsets', () => {
  test('moves each time by its own offset only', () => {
    const offsets = { fajr: -60, sunrise: 1, dhuhr: 2, asr: -3, maghrib: 4, isha: 60 };
    const baseTimes = listTimes(DATE, createSettings(MAKKAH, { method: 'UMM_AL_QURA' }));
    const times = listTimes(DATE, createSettings(MAKKAH, { method: 'UMM_AL_QURA', offsets }));
    expect(listDifferenceMinutes(baseTimes, times)).toEqual([-60, 1, 2, -3, 4, 60]);
  });

  test('moves the time farther from Dhuhr when offsets reverse two times', () => {
    const offsets = createOffsets({ maghrib: 60, isha: -60 });
    const { maghrib } = calculatePrayerTimes(DATE, createSettings(MAKKAH));
    expect(calculatePrayerTimes(DATE, createSettings(MAKKAH, { offsets }))).toMatchObject({
      maghrib: maghrib + 60 * MINUTE_MS,
      isha: maghrib + 61 * MINUTE_MS,
    });
  });
});

describe('high latitudes', () => {
  test.each([
    ['2027-05-01', []],
    ['2027-06-21', ['fajr', 'isha']],
  ])('marks the estimated times in London on %s', (date, expectedNames) => {
    expect(calculatePrayerTimes(date, createSettings(LONDON)).estimatedTimeNames).toEqual(
      expectedNames,
    );
  });

  test.each([
    ['SEVENTH_OF_NIGHT', '2027-05-01', adhan.HighLatitudeRule.SeventhOfTheNight],
    ['TWILIGHT_ANGLE', '2027-05-15', adhan.HighLatitudeRule.TwilightAngle],
    ['MIDDLE_OF_NIGHT', '2027-06-21', adhan.HighLatitudeRule.MiddleOfTheNight],
  ] as const)(
    '%s is within 2 minutes of the adhan rule on %s',
    (highLatitudeRule, date, adhanRule) => {
      const parameters = new adhan.CalculationParameters(null, 18, 17);
      parameters.highLatitudeRule = adhanRule;
      const times = listTimes(date, createSettings(LONDON, { highLatitudeRule }));
      const differences = listDifferenceMinutes(listAdhanTimes(date, LONDON, parameters), times);
      expect(Math.max(...differences.map(Math.abs))).toBeLessThanOrEqual(2);
    },
  );

  test.each([
    ['2027-05-01', ['fajr', 'isha']],
    ['2027-01-10', []],
  ])('marks only the times that a year-round bound moves on %s', (date, expectedNames) => {
    const settings = createSettings(LONDON, { highLatitudeRule: 'SEVENTH_OF_NIGHT' });
    expect(calculatePrayerTimes(date, settings).estimatedTimeNames).toEqual(expectedNames);
  });
});

describe('polar regions', () => {
  // Expected times are from the astronomy-engine ephemeris. adhan misses or misplaces each of them.
  test.each([
    ['sunrise', '2027-01-15', '2027-01-15 11:35'],
    ['maghrib', '2027-01-15', '2027-01-15 12:12'],
    ['maghrib', '2027-05-17', '2027-05-18 00:19'],
    ['maghrib', '2027-07-26', '2027-07-27 00:17'],
    ['maghrib', '2027-07-27', '2027-07-28 00:02'],
  ] as const)('uses the real %s in Tromsø on %s', (timeName, date, expectedTime) => {
    const times = calculatePrayerTimes(date, createSettings(TROMSO));
    expect(getErrorMinutes(times[timeName], expectedTime, TROMSO)).toBeLessThanOrEqual(1);
  });

  test.each([
    ['2027-05-18', ['fajr', 'maghrib', 'isha']],
    ['2027-06-21', ['fajr', 'sunrise', 'maghrib', 'isha']],
    ['2027-07-26', ['fajr', 'sunrise', 'isha']],
    ['2027-12-21', ['sunrise', 'asr', 'maghrib']],
  ])('estimates only the missing times in Tromsø on %s', (date, expectedNames) => {
    expect(calculatePrayerTimes(date, createSettings(TROMSO)).estimatedTimeNames).toEqual(
      expectedNames,
    );
  });

  test('substitutes the first latitude with a two-hour night in the polar day', () => {
    const { sunrise, maghrib } = calculatePrayerTimes('2027-06-21', createSettings(TROMSO));
    // On the solstice the night lasts 2 hours at 65.0°, and 69.6489 - 10 × 0.5 is the next step.
    const substituteSettings = createSettings({ ...TROMSO, latitude: 64.6489 });
    const expectedTimes = calculatePrayerTimes('2027-06-21', substituteSettings);
    expect(Math.abs(countMinutesBetween(expectedTimes.sunrise, sunrise))).toBeLessThanOrEqual(1);
    expect(Math.abs(countMinutesBetween(expectedTimes.maghrib, maghrib))).toBeLessThanOrEqual(1);
  });

  test('places an Asr that follows the substituted sunset midway between Dhuhr and sunset', () => {
    // Here the shadow reaches the Hanafi length less than an hour before solar midnight.
    const settings = createSettings(createLocation(81.8, 0, 'UTC'), { asr: 'HANAFI' });
    const { dhuhr, asr, maghrib } = calculatePrayerTimes('2027-06-21', settings);
    expect(Math.abs(countMinutesBetween((dhuhr + maghrib) / 2, asr))).toBeLessThanOrEqual(1);
  });
});

test.each([
  createLocation(-13.8333, -171.7667, 'Pacific/Apia'),
  createLocation(1.87, -157.43, 'Pacific/Kiritimati'),
  createLocation(-16.8, 180, 'Pacific/Fiji'),
  createLocation(-16.8, -180, 'Pacific/Fiji'),
  createLocation(52.9, 173.1, 'America/Adak'),
])('keeps the times on the requested date at longitude $longitude in $timezone', (location) => {
  const dates = listTimes(DATE, createSettings(location)).map((instantMs) =>
    getZonedDate(instantMs, location.timezone),
  );
  expect(new Set(dates)).toEqual(new Set([DATE]));
});

test('throws when the settings have no location', () => {
  expect(() => calculatePrayerTimes(DATE, createDefaultSettings() as LocatedSettings)).toThrow(
    'latitude is null',
  );
});

describe('cache', () => {
  test('returns the same object for settings with equal values', () => {
    const times = calculatePrayerTimes(DATE, createSettings(LONDON));
    expect(calculatePrayerTimes(DATE, createSettings(LONDON, { theme: 'dark' }))).toBe(times);
  });

  test('evicts a result after 1,000 other dates', () => {
    const settings = createSettings(LONDON);
    const times = calculatePrayerTimes(DATE, settings);
    listDates({ start: addDays(DATE, 1), end: addDays(DATE, 1000) }).forEach((date) =>
      calculatePrayerTimes(date, settings),
    );
    expect(calculatePrayerTimes(DATE, settings)).not.toBe(times);
  });
});
