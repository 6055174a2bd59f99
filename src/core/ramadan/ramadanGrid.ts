import { getHijriYearRange } from '../hijri/hijriMonth';
import { addDays, isDateInRange, type DateRange } from '../time/isoDate';
import { MAX_MONTH_LENGTH, type RamadanPeriod, type RamadanRecords } from './ramadanPeriod';
import type { FastLog } from './ramadanSchemas';

/** The Hijri years whose Ramadan lies inside `SUPPORTED_DATE_RANGE`. */
export const FIRST_RAMADAN_YEAR = 1436;
export const LAST_RAMADAN_YEAR = 1499;

/** Always 30 days, so that a 30th fast can be logged in a month that the table gives 29. */
export function getGridRange({ start }: RamadanPeriod): DateRange {
  return { start, end: addDays(start, MAX_MONTH_LENGTH - 1) };
}

/** Returns the Ramadan logs of the period's Hijri year by date, also those outside the grid. */
export function listYearLogs(period: RamadanPeriod, records: RamadanRecords): FastLog[] {
  const yearRange = getHijriYearRange(period.year, records.hijriAdjust);
  return records.fastLogs
    .filter(({ date, status }) => status !== 'MAKEUP_DONE' && isDateInRange(date, yearRange))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}
