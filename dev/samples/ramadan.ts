import { convertToHijri, RAMADAN_MONTH } from '../../src/core/hijri/convertToHijri';
import type { FastStatus } from '../../src/core/ramadan/ramadanSchemas';
import { addDays, listDates, type IsoDate } from '../../src/core/time/isoDate';
import { fastLogCollection } from '../../src/data/collections/ramadan';
import type { SampleContext } from './SampleContext';

const MISSED_DAYS = [4, 5, 6, 7, 23];
const MAKEUP_DAYS_OF_SHAWWAL = [8, 11, 15];

function getSampleStatus(date: IsoDate): FastStatus | undefined {
  const { month, day } = convertToHijri(date, 0);
  if (month === RAMADAN_MONTH) return MISSED_DAYS.includes(day) ? 'MISSED' : 'FASTED';
  return month === RAMADAN_MONTH + 1 && MAKEUP_DAYS_OF_SHAWWAL.includes(day)
    ? 'MAKEUP_DONE'
    : undefined;
}

/** Covers at least a year, so that the `week` sample also has one Ramadan. */
export function addRamadanSamples({ dates, today, createId, addRecords }: SampleContext): void {
  const start = addDays(today, -Math.max(dates.length - 1, 400));
  for (const date of listDates({ start, end: addDays(today, -1) })) {
    const status = getSampleStatus(date);
    if (status) addRecords(fastLogCollection, [{ id: createId(), date, status }]);
  }
}
