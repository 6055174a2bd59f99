import { convertToHijri } from '../hijri/convertToHijri';
import { addDays, isDateInRange, type IsoDate } from '../time/isoDate';
import { findRamadanPeriod, type RamadanRecords } from './ramadanPeriod';

/** From Rajab onwards, a mode that is on is taken as preparation for the coming Ramadan. */
const RAJAB_MONTH = 7;

/**
 * Returns the Hijri year for which to suggest the mode: during Ramadan, and on the night after
 * 29 Sha'ban. `fastDate` is the day after `today` from Maghrib to midnight.
 */
export function findSuggestionYear(
  today: IsoDate,
  fastDate: IsoDate,
  records: RamadanRecords,
): number | undefined {
  const period = findRamadanPeriod(fastDate, records);
  const isSightingNight = today === period.startEvening.date && fastDate === addDays(today, 1);
  return isSightingNight || isDateInRange(fastDate, period) ? period.year : undefined;
}

/** Returns the Hijri year of the last Ramadan, from the day after its Eid until Rajab. */
export function findEndedRamadanYear(today: IsoDate, records: RamadanRecords): number | undefined {
  const { year, month } = convertToHijri(today, records.hijriAdjust);
  if (month < RAJAB_MONTH) return year - 1;
  return today > findRamadanPeriod(today, records).eidDate ? year : undefined;
}
