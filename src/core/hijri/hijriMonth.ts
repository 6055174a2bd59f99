import { addDays, type DateRange, type IsoDate } from '../time/isoDate';
import { convertFromHijri, convertToHijri, type HijriDate } from './convertToHijri';

export type HijriMonth = Pick<HijriDate, 'year' | 'month'>;

export const MONTHS_PER_YEAR = 12;
/** The years of the Umm al-Qura table. */
export const FIRST_HIJRI_YEAR = 1343;
export const LAST_HIJRI_YEAR = 1500;
const LAST_TABLE_DATE: HijriDate = { year: LAST_HIJRI_YEAR, month: MONTHS_PER_YEAR, day: 30 };

export function findHijriMonth(date: IsoDate, hijriAdjust: number): HijriMonth {
  const { year, month } = convertToHijri(date, hijriAdjust);
  return { year, month };
}

/** Returns undefined if the result is outside the table. */
export function addHijriMonths(
  { year, month }: HijriMonth,
  monthCount: number,
): HijriMonth | undefined {
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthCount;
  const resultYear = Math.floor(monthIndex / MONTHS_PER_YEAR);
  if (resultYear < FIRST_HIJRI_YEAR || resultYear > LAST_HIJRI_YEAR) return undefined;
  return { year: resultYear, month: (monthIndex % MONTHS_PER_YEAR) + 1 };
}

export function getHijriMonthRange(hijriMonth: HijriMonth, hijriAdjust: number): DateRange {
  const nextMonth = addHijriMonths(hijriMonth, 1);
  return {
    start: convertFromHijri({ ...hijriMonth, day: 1 }, hijriAdjust),
    end: nextMonth
      ? addDays(convertFromHijri({ ...nextMonth, day: 1 }, hijriAdjust), -1)
      : convertFromHijri(LAST_TABLE_DATE, hijriAdjust),
  };
}

export function getHijriYearRange(year: number, hijriAdjust: number): DateRange {
  return {
    start: convertFromHijri({ year, month: 1, day: 1 }, hijriAdjust),
    end: getHijriMonthRange({ year, month: MONTHS_PER_YEAR }, hijriAdjust).end,
  };
}
