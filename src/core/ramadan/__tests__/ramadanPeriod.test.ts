import * as fc from 'fast-check';

import { createRecords, type RecordOptions } from '../../../../test/ramadanFixtures';
import { addDays, countDaysBetween } from '../../time/isoDate';
import { findEndedRamadanYear, findSuggestionYear } from '../modePrompts';
import { findSightingShift, getRamadanPeriod } from '../ramadanPeriod';

// In the table, Sha'ban 1448 has 30 days, and Ramadan runs from 2027-02-08 to 2027-03-08.
describe('getRamadanPeriod', () => {
  it.each<[string, RecordOptions, string, string]>([
    ['follows the table', {}, '2027-02-08', '2027-03-09'],
    ['follows hijriAdjust', { hijriAdjust: -1 }, '2027-02-09', '2027-03-10'],
    [
      'starts early after a sighting',
      { answers: { '2027-02-06': true } },
      '2027-02-07',
      '2027-03-09',
    ],
    [
      'adds a 30th day without a sighting',
      { answers: { '2027-03-08': false } },
      '2027-02-08',
      '2027-03-10',
    ],
    [
      'adds a logged 30th day',
      { statuses: { '2027-03-09': 'FASTED' } },
      '2027-02-08',
      '2027-03-10',
    ],
    [
      'ends after 29 days on a sighting',
      { answers: { '2027-02-06': true, '2027-03-07': true } },
      '2027-02-07',
      '2027-03-08',
    ],
    [
      'lets hijriAdjust start the month later than a negative answer',
      { hijriAdjust: -1, answers: { '2027-02-06': false } },
      '2027-02-09',
      '2027-03-10',
    ],
    [
      'ignores the answers of another year',
      { answers: { '2026-02-17': false } },
      '2027-02-08',
      '2027-03-09',
    ],
  ])('%s', (_title, options, start, eidDate) => {
    expect(getRamadanPeriod(1448, createRecords(options))).toMatchObject({ start, eidDate });
  });

  it('starts a day late if a 29-day Sha’ban of the table has not ended', () => {
    const records = createRecords({ answers: { '2026-02-17': false } });
    expect(getRamadanPeriod(1447, records).start).toBe('2026-02-19');
  });

  it('has 29 or 30 days for any answers and hijriAdjust', () => {
    const offset = fc.integer({ min: -2, max: 2 });
    fc.assert(
      fc.property(
        offset,
        offset,
        offset,
        fc.boolean(),
        fc.boolean(),
        (hijriAdjust, startOffset, endOffset, hasStarted, hasEnded) => {
          const answers = {
            [addDays('2027-02-06', startOffset)]: hasStarted,
            [addDays('2027-03-08', endOffset)]: hasEnded,
          };
          const { start, eidDate } = getRamadanPeriod(
            1448,
            createRecords({ hijriAdjust, answers }),
          );
          expect([29, 30]).toContain(countDaysBetween(start, eidDate));
        },
      ),
      { seed: 1448 },
    );
  });
});

describe('findSightingShift', () => {
  it.each<[string, RecordOptions['answers'], number]>([
    ['2027-02-10', {}, 0],
    ['2027-02-10', { '2027-02-06': true }, 1],
    ['2027-03-09', { '2027-03-08': false }, -1],
    ['2027-03-20', { '2027-03-08': false }, 0],
  ])('on %s with answers %j returns %d', (date, answers, expectedShift) => {
    expect(findSightingShift(date, createRecords({ answers }))).toBe(expectedShift);
  });
});

describe('mode prompts', () => {
  it.each([
    ['2027-02-06', '2027-02-06', undefined],
    ['2027-02-06', '2027-02-07', 1448],
    ['2027-02-07', '2027-02-08', 1448],
    ['2027-03-08', '2027-03-08', 1448],
    ['2027-03-09', '2027-03-09', undefined],
  ])('on %s with the fast date %s suggests the year %s', (today, fastDate, expectedYear) => {
    expect(findSuggestionYear(today, fastDate, createRecords())).toBe(expectedYear);
  });

  it.each([
    ['2027-01-11', undefined],
    ['2027-03-09', undefined],
    ['2027-03-10', 1448],
    ['2027-07-01', 1448],
  ])('on %s finds the ended year %s', (today, expectedYear) => {
    expect(findEndedRamadanYear(today, createRecords())).toBe(expectedYear);
  });
});
