import { convertFromHijri, convertToHijri, RAMADAN_MONTH } from '../hijri/convertToHijri';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../time/isoDate';
import type { FastLog, FastStatus, MoonSighting } from './ramadanSchemas';

const MIN_MONTH_LENGTH = 29;
export const MAX_MONTH_LENGTH = 30;
/** Exceeds the distance by which `hijriAdjust` and an answer together can move an evening. */
const SIGHTING_TOLERANCE_DAYS = 7;

export interface RamadanRecords {
  hijriAdjust: number;
  fastLogs: readonly FastLog[];
  sightings: readonly MoonSighting[];
}

/** The evening of a month's 29th day, on which the new moon is looked for. */
export interface SightingEvening {
  boundary: 'START' | 'END';
  date: IsoDate;
  /** Undefined until the user answers. */
  hasMonthEnded: boolean | undefined;
}

/** The fasting days of one Hijri year, as the user observes them. */
export interface RamadanPeriod extends DateRange {
  year: number;
  eidDate: IsoDate;
  startEvening: SightingEvening;
  endEvening: SightingEvening;
}

export function isSameMonthEnd(date: IsoDate, otherDate: IsoDate): boolean {
  return Math.abs(countDaysBetween(date, otherDate)) <= SIGHTING_TOLERANCE_DAYS;
}

export function findFastStatus(logs: readonly FastLog[], date: IsoDate): FastStatus | undefined {
  return logs.find((log) => log.date === date)?.status;
}

function getFirstDate(year: number, month: number, hijriAdjust: number): IsoDate {
  return convertFromHijri({ year, month, day: 1 }, hijriAdjust);
}

function resolveStart(
  year: number,
  { hijriAdjust, sightings }: RamadanRecords,
): Pick<RamadanPeriod, 'start' | 'startEvening'> {
  const tableStart = getFirstDate(year, RAMADAN_MONTH, hijriAdjust);
  const sighting = sightings.find(({ date }) => isSameMonthEnd(date, tableStart));
  if (sighting?.hasMonthEnded) {
    const startEvening = { boundary: 'START', date: sighting.date, hasMonthEnded: true } as const;
    return { start: addDays(sighting.date, 1), startEvening };
  }
  // A negative answer is only a lower bound: `hijriAdjust` can still start the month later.
  const earliestStart = sighting ? addDays(sighting.date, 2) : tableStart;
  const date = addDays(getFirstDate(year, RAMADAN_MONTH - 1, hijriAdjust), MIN_MONTH_LENGTH - 1);
  return {
    start: earliestStart > tableStart ? earliestStart : tableStart,
    startEvening: {
      boundary: 'START',
      date,
      hasMonthEnded: sighting && sighting.date >= date ? false : undefined,
    },
  };
}

/** Applies the sighting answers and a logged 30th day to the table. The length is 29 or 30. */
export function getRamadanPeriod(year: number, records: RamadanRecords): RamadanPeriod {
  const { start, startEvening } = resolveStart(year, records);
  const eveningDate = addDays(start, MIN_MONTH_LENGTH - 1);
  const thirtiethDate = addDays(eveningDate, 1);
  const hasMonthEnded = records.sightings.find(({ date }) => date === eveningDate)?.hasMonthEnded;
  const status = findFastStatus(records.fastLogs, thirtiethDate);
  const hasThirtiethDayByDefault =
    status === 'MISSED' ||
    status === 'EXEMPT' ||
    getFirstDate(year, RAMADAN_MONTH + 1, records.hijriAdjust) > thirtiethDate;
  const hasThirtiethDay =
    status === 'FASTED' ||
    (hasMonthEnded === undefined ? hasThirtiethDayByDefault : !hasMonthEnded);
  const end = hasThirtiethDay ? thirtiethDate : eveningDate;
  return {
    year,
    start,
    end,
    eidDate: addDays(end, 1),
    startEvening,
    endEvening: { boundary: 'END', date: eveningDate, hasMonthEnded },
  };
}

/** Returns the Ramadan of the Hijri year that contains `date`. */
export function findRamadanPeriod(date: IsoDate, records: RamadanRecords): RamadanPeriod {
  return getRamadanPeriod(convertToHijri(date, records.hijriAdjust).year, records);
}

/** Returns the days from `date` to the first start of Ramadan after it. */
export function countDaysUntilRamadan(date: IsoDate, records: RamadanRecords): number {
  const period = findRamadanPeriod(date, records);
  const { start } = date < period.start ? period : getRamadanPeriod(period.year + 1, records);
  return countDaysBetween(date, start);
}

/** Returns 1 for `period.start`. */
export function getRamadanDay(period: RamadanPeriod, date: IsoDate): number {
  return countDaysBetween(period.start, date) + 1;
}

/**
 * Returns the days to add to `hijriAdjust` for the table to agree with the user's sighting on
 * `date`. It is 0 before the evening of 29 Sha'ban and after Eid.
 */
export function findSightingShift(date: IsoDate, records: RamadanRecords): number {
  const { year, start, eidDate, startEvening, endEvening } = findRamadanPeriod(date, records);
  if (date < startEvening.date || date > eidDate) return 0;
  return date < endEvening.date
    ? countDaysBetween(start, getFirstDate(year, RAMADAN_MONTH, records.hijriAdjust))
    : countDaysBetween(eidDate, getFirstDate(year, RAMADAN_MONTH + 1, records.hijriAdjust));
}

/** Returns the date that the answer on `evening` decides: the first fast, or Eid. */
export function getBoundaryDate(period: RamadanPeriod, evening: SightingEvening): IsoDate {
  return evening.boundary === 'START' ? period.start : period.eidDate;
}
