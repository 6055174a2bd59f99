import type { LocatedSettings } from '../../settings/settingsSchema';
import { listDates } from '../../time/isoDate';
import { findEstimationChange, isHighLatitudeRuleRelevant } from '../highLatitude';
import { createLocation, createSettings, LONDON, MAKKAH, NEW_YORK } from './prayerFixtures';

const ZURICH = createLocation(47.3667, 8.55, 'Europe/Zurich');
const USHUAIA = createLocation(-54.8108, -68.3159, 'America/Argentina/Ushuaia');

function listEstimationChanges(settings: LocatedSettings): string[] {
  return listDates({ start: '2027-01-01', end: '2027-12-31' }).flatMap((date) => {
    const change = findEstimationChange(date, settings);
    return change === null ? [] : [`${date.slice(0, 7)} ${change}`];
  });
}

describe('isHighLatitudeRuleRelevant', () => {
  test.each([
    ['London', true, createSettings(LONDON)],
    ['Ushuaia', true, createSettings(USHUAIA)],
    ['New York', false, createSettings(NEW_YORK)],
    ['Zurich at 18°', false, createSettings(ZURICH)],
    ['Zurich at 19.5°', true, createSettings(ZURICH, { method: 'EGYPT' })],
    ['seasonal twilight', false, createSettings(LONDON, { method: 'MOONSIGHTING_COMMITTEE' })],
    ['a selected bound', true, createSettings(MAKKAH, { highLatitudeRule: 'SEVENTH_OF_NIGHT' })],
  ])('for %s returns %s', (_description, expected, settings) => {
    expect(isHighLatitudeRuleRelevant(settings, 2027)).toBe(expected);
  });
});

describe('findEstimationChange', () => {
  test('reports Fajr and Isha separately when their angles differ', () => {
    expect(listEstimationChanges(createSettings(LONDON))).toEqual([
      '2027-05 STARTS',
      '2027-05 STARTS',
      '2027-07 ENDS',
      '2027-07 ENDS',
    ]);
  });

  test('reports the first date on which the angle is reached again', () => {
    expect(findEstimationChange('2027-07-22', createSettings(LONDON))).toBe('ENDS');
  });

  test('reports only Fajr when Isha is an interval', () => {
    expect(listEstimationChanges(createSettings(LONDON, { method: 'UMM_AL_QURA' }))).toEqual([
      '2027-05 STARTS',
      '2027-07 ENDS',
    ]);
  });

  test.each([
    ['at a low latitude', createSettings(MAKKAH)],
    ['under a year-round bound', createSettings(LONDON, { highLatitudeRule: 'TWILIGHT_ANGLE' })],
    ['for seasonal twilight', createSettings(LONDON, { method: 'MOONSIGHTING_COMMITTEE' })],
  ])('returns null all year %s', (_description, settings) => {
    expect(listEstimationChanges(settings)).toEqual([]);
  });
});
