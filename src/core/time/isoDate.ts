import { z } from 'zod';

/** A calendar date in the location's time zone, such as `2027-01-10`. Sorts as text. */
export type IsoDate = string;

/** A wall-clock time in `HH:mm` form. */
export type ClockTime = string;

/** Inclusive at both ends. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** The length of a UTC day. A local day can be shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;

/** The dates that the time zone data and the Umm al-Qura table both cover, with a margin. */
export const SUPPORTED_DATE_RANGE: DateRange = { start: '2015-01-01', end: '2076-12-31' };

/** ISO weekday numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const FRIDAY = 5;

export const isoDateSchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
/** A record's timestamp, as written by `Date.prototype.toISOString`. */
export const dateTimeSchema = z.iso.datetime();

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns the UTC calendar date of `instantMs`. */
export function getUtcDate(instantMs: number): IsoDate {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** Out-of-range `month` and `day` values carry over, as in `Date.UTC`. */
export function createIsoDate({ year, month, day }: DateParts): IsoDate {
  return getUtcDate(Date.UTC(year, month - 1, day));
}

export function getUtcMidnightMs(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * DAY_MS);
}

/** Negative if `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (getUtcMidnightMs(end) - getUtcMidnightMs(start)) / DAY_MS;
}

export function listDates({ start, end }: DateRange): IsoDate[] {
  return Array.from({ length: countDaysBetween(start, end) + 1 }, (_, index) =>
    addDays(start, index),
  );
}

export function isDateInRange(date: IsoDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

/** Returns the ISO weekday of `date`. */
export function getWeekday(date: IsoDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay() || 7;
}

/** Returns the week that contains `date` and starts on the ISO weekday `firstWeekday`. */
export function getWeekRange(date: IsoDate, firstWeekday: number): DateRange {
  const start = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { start, end: addDays(start, 6) };
}

/** Returns noon on `date` in the device's zone, for libraries that read a `Date`'s local fields. */
export function convertToDeviceDate(date: IsoDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}
