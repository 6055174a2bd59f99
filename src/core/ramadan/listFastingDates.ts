import { isDateInRange, listDates, type DateRange, type IsoDate } from '../time/isoDate';
import { findFastStatus, findRamadanPeriod, type RamadanRecords } from './ramadanPeriod';

/** Returns the days of Ramadan in `range`, without those that the user marked as not fasted. */
export function listFastingDates(range: DateRange, records: RamadanRecords): IsoDate[] {
  return listDates(range).filter((date) => {
    if (!isDateInRange(date, findRamadanPeriod(date, records))) return false;
    const status = findFastStatus(records.fastLogs, date);
    return status !== 'MISSED' && status !== 'EXEMPT';
  });
}
