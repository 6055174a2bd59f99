import * as fc from 'fast-check';

import {
  ASR_METHODS,
  CALCULATION_METHODS,
  HIGH_LATITUDE_RULES,
} from '../../settings/settingsSchema';
import type { LocatedSettings } from '../../settings/settingsSchema';
import { listTimezones } from '../../time/getUtcOffsetMinutes';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getUtcMidnightMs,
  listDates,
  MINUTE_MS,
  SUPPORTED_DATE_RANGE,
} from '../../time/isoDate';
import { calculatePrayerTimes } from '../calculatePrayerTimes';
import { TIME_NAMES } from '../prayerNames';
import { findCurrentEvent, findNextEvent } from '../prayerTimeline';
import { createSettings, TROMSO } from './prayerFixtures';

const SEED = 1448;

function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  // fc.double concentrates its values near 0, so integers are scaled instead.
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const offsetArbitrary = fc.oneof(fc.constantFrom(-60, 0, 60), fc.integer({ min: -60, max: 60 }));
const dateArbitrary = fc
  .integer({ min: 0, max: countDaysBetween(SUPPORTED_DATE_RANGE.start, SUPPORTED_DATE_RANGE.end) })
  .map((dayCount) => addDays(SUPPORTED_DATE_RANGE.start, dayCount));
const settingsArbitrary = fc
  .record({
    latitude: fc.oneof(
      createNumberArbitrary(-90, 90),
      createNumberArbitrary(60, 90),
      createNumberArbitrary(-90, -60),
      fc.constantFrom(-90, 0, 90),
    ),
    longitude: fc.oneof(createNumberArbitrary(-180, 180), fc.constantFrom(-180, 0, 180)),
    timezone: fc.constantFrom(...listTimezones()),
    method: fc.constantFrom(...CALCULATION_METHODS),
    customFajrAngle: createNumberArbitrary(10, 21),
    customIshaAngle: createNumberArbitrary(10, 21),
    asr: fc.constantFrom(...ASR_METHODS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
    hijriAdjust: fc.integer({ min: -2, max: 2 }),
    offsets: fc.record({
      fajr: offsetArbitrary,
      sunrise: offsetArbitrary,
      dhuhr: offsetArbitrary,
      asr: offsetArbitrary,
      maghrib: offsetArbitrary,
      isha: offsetArbitrary,
    }),
  })
  .map((values) => createSettings(values, values));

/** Checks the six times of `date` followed by the next Fajr. */
function areTimesOrdered(date: string, settings: LocatedSettings): boolean {
  const times = calculatePrayerTimes(date, settings);
  const nextFajr = calculatePrayerTimes(addDays(date, 1), settings).fajr;
  const instants = [...TIME_NAMES.map((timeName) => times[timeName]), nextFajr];
  return instants.every(
    (instantMs, index) =>
      instantMs % MINUTE_MS === 0 && (index === 0 || instantMs > instants[index - 1]),
  );
}

test('the six times are whole minutes in strict order before the next Fajr', () => {
  fc.assert(fc.property(dateArbitrary, settingsArbitrary, areTimesOrdered), {
    seed: SEED,
    numRuns: 2000,
  });
});

test.each(CALCULATION_METHODS)('%s is ordered on every date of a year in Tromsø', (method) => {
  const settings = createSettings(TROMSO, { method });
  const dates = listDates({ start: '2027-01-01', end: '2027-12-31' });
  expect(dates.filter((date) => !areTimesOrdered(date, settings))).toEqual([]);
});

test('consecutive Dhuhr times are 24 hours apart, within a minute', () => {
  fc.assert(
    fc.property(dateArbitrary, settingsArbitrary, (date, settings) => {
      const { dhuhr } = calculatePrayerTimes(date, settings);
      const nextDhuhr = calculatePrayerTimes(addDays(date, 1), settings).dhuhr;
      expect(Math.abs(nextDhuhr - dhuhr - DAY_MS)).toBeLessThanOrEqual(MINUTE_MS);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

test('every instant lies between its current event and its next event', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.nat(DAY_MS), settingsArbitrary, (date, elapsedMs, settings) => {
      const nowMs = getUtcMidnightMs(date) + elapsedMs;
      expect(findCurrentEvent(nowMs, settings).instantMs).toBeLessThanOrEqual(nowMs);
      expect(findNextEvent(nowMs, settings).instantMs).toBeGreaterThan(nowMs);
    }),
    { seed: SEED, numRuns: 300 },
  );
});
