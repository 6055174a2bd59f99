import type { ParseKeys } from 'i18next';

import { convertToHijri } from '../hijri/convertToHijri';
import { isDateInRange, type IsoDate } from '../time/isoDate';
import { findFastStatus, findRamadanPeriod, type RamadanRecords } from './ramadanPeriod';
import type { FastLog, FastStatus } from './ramadanSchemas';

const DHU_AL_HIJJAH_MONTH = 12;
/** Eid al-Adha and the three days of Tashriq. */
const DHU_AL_HIJJAH_FEAST_DAYS = [10, 11, 12, 13];

export function countStatus(logs: readonly FastLog[], status: FastStatus): number {
  return logs.filter((log) => log.status === status).length;
}

/** Returns `MISSED` minus `MAKEUP_DONE`, which can be negative. */
export function calculateLogBalance(logs: readonly FastLog[]): number {
  return countStatus(logs, 'MISSED') - countStatus(logs, 'MAKEUP_DONE');
}

export function calculateMakeupCount(
  logs: readonly FastLog[],
  earlierOwedDayCount: number,
): number {
  return Math.max(0, earlierOwedDayCount + calculateLogBalance(logs));
}

/** Returns true on both Eids and on the days of Tashriq. */
export function isFeastDate(date: IsoDate, records: RamadanRecords): boolean {
  const { month, day } = convertToHijri(date, records.hijriAdjust);
  return (
    date === findRamadanPeriod(date, records).eidDate ||
    (month === DHU_AL_HIJJAH_MONTH && DHU_AL_HIJJAH_FEAST_DAYS.includes(day))
  );
}

/** Returns the dictionary key of the reason why `date` cannot hold a makeup fast, if any. */
export function findMakeupDateError(
  date: IsoDate,
  today: IsoDate,
  records: RamadanRecords,
): ParseKeys | undefined {
  if (date > today) return 'ramadan.makeup.errors.future';
  if (isDateInRange(date, findRamadanPeriod(date, records))) return 'ramadan.makeup.errors.ramadan';
  if (isFeastDate(date, records)) return 'ramadan.makeup.errors.feast';
  if (findFastStatus(records.fastLogs, date)) return 'ramadan.makeup.errors.logged';
  return undefined;
}
