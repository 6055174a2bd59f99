import type { JournalFilter, JournalRecord } from '../../core/journal/journalSearch';
import { addDays, type DateRange, type IsoDate } from '../../core/time/isoDate';
import { journalEntryCollection } from '../../data/collections/journal';
import { listRangePartitions } from '../../data/storage/partitions';
import { loadRecords } from '../../data/storage/records';
import type { Repository } from '../../data/storage/Repository';
import { mergeCachedPartitions, type JournalCollection, type ScanResult } from './journalScan';

const RECENT_DAY_COUNT = 7;

function getRecentRange(today: IsoDate): DateRange {
  return { start: addDays(today, 1 - RECENT_DAY_COUNT), end: today };
}

/** Caches the recent entries by date, without listing the keys. The scan reports a failed read. */
export async function loadRecentEntries(repository: Repository, today: IsoDate): Promise<void> {
  await Promise.allSettled([
    loadRecords(repository, journalEntryCollection, getRecentRange(today)),
  ]);
}

/** Returns the cached matches of the recent days, or undefined if there are none. */
export function findRecentResult(
  collection: JournalCollection,
  filter: JournalFilter,
  cachedPartitions: Readonly<Record<string, readonly JournalRecord[]>>,
  today: IsoDate,
): ScanResult | undefined {
  const [cursor] = listRangePartitions(collection, getRecentRange(today));
  const emptyResult = { collection, filter, cursor, records: [], hasFailedRead: false };
  const records = mergeCachedPartitions(emptyResult, cachedPartitions);
  return records.length > 0 ? { ...emptyResult, records } : undefined;
}
