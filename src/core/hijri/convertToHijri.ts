import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';

import { addDays, createIsoDate, getDateParts } from '../time/isoDate';
import type { IsoDate } from '../time/isoDate';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
  day: number;
}

export const RAMADAN_MONTH = 9;

/**
 * Returns the Umm al-Qura date of the daytime of `date`. A negative `hijriAdjust` starts each month
 * that many days later. Throws outside 1924-08-01..2077-11-16.
 */
export function convertToHijri(date: IsoDate, hijriAdjust: number): HijriDate {
  const { year, month, day } = gregorianToHijri(getDateParts(addDays(date, hijriAdjust)));
  return { year, month, day };
}

/** The inverse of `convertToHijri`. Throws if `hijriDate` does not exist in the calendar. */
export function convertFromHijri(hijriDate: HijriDate, hijriAdjust: number): IsoDate {
  return addDays(createIsoDate(hijriToGregorian(hijriDate)), -hijriAdjust);
}
