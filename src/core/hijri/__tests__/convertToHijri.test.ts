import { listDates, SUPPORTED_DATE_RANGE } from '../../time/isoDate';
import { convertFromHijri, convertToHijri, RAMADAN_MONTH } from '../convertToHijri';

test.each([
  ['2027-02-08', 0, { year: 1448, month: RAMADAN_MONTH, day: 1 }],
  ['2027-02-08', -1, { year: 1448, month: 8, day: 30 }],
  ['2027-02-08', 2, { year: 1448, month: RAMADAN_MONTH, day: 3 }],
  ['2027-03-09', 0, { year: 1448, month: 10, day: 1 }],
  ['2016-10-06', 0, { year: 1438, month: 1, day: 5 }],
])('converts %s with hijriAdjust %i', (date, hijriAdjust, expectedDate) => {
  expect(convertToHijri(date, hijriAdjust)).toEqual(expectedDate);
});

test.each([-2, 0, 2])('round-trips every supported date with hijriAdjust %i', (hijriAdjust) => {
  const mismatchedDates = listDates(SUPPORTED_DATE_RANGE).filter(
    (date) => convertFromHijri(convertToHijri(date, hijriAdjust), hijriAdjust) !== date,
  );
  expect(mismatchedDates).toEqual([]);
});

test('throws for a date after the Umm al-Qura table', () => {
  expect(() => convertToHijri('2078-01-01', 0)).toThrow();
});

test('throws for day 30 of a 29-day month', () => {
  expect(() => convertFromHijri({ year: 1448, month: RAMADAN_MONTH, day: 30 }, 0)).toThrow();
});
