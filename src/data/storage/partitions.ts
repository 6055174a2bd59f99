import { listDates, type DateRange, type IsoDate } from '../../core/time/isoDate';
import {
  SINGLE_PARTITION,
  type Partitioning,
  type RecordCollection,
  type StoredRecord,
} from './Collection';

function getDatePartition(partitioning: Partitioning, date: IsoDate): string {
  return partitioning === 'month' ? date.slice(0, 'YYYY-MM'.length) : date;
}

export function getRecordPartition<Item extends StoredRecord>(
  collection: RecordCollection<Item>,
  record: Item,
): string {
  if (!collection.getDate) return SINGLE_PARTITION;
  return getDatePartition(collection.partitioning, collection.getDate(record));
}

/** Returns the partitions that `range` touches. `range` is required for a dated collection. */
export function listRangePartitions(
  { name, partitioning }: { name: string; partitioning: Partitioning },
  range?: DateRange,
): string[] {
  if (partitioning === 'none') return [SINGLE_PARTITION];
  if (!range) throw new Error(`range is required for the dated collection ${name}`);
  return [...new Set(listDates(range).map((date) => getDatePartition(partitioning, date)))];
}

/** Joins the values of partitions, and leaves out the records outside `range`. */
export function joinPartitions<Item extends StoredRecord>(
  { getDate }: RecordCollection<Item>,
  partitionValues: (readonly Item[])[],
  range?: DateRange,
): Item[] {
  const records = partitionValues.flat();
  if (!getDate || !range) return records;
  return records.filter((record) => getDate(record) >= range.start && getDate(record) <= range.end);
}
