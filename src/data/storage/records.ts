import type { DateRange } from '../../core/time/isoDate';
import {
  SINGLE_PARTITION,
  type DocumentCollection,
  type RecordCollection,
  type StoredRecord,
} from './Collection';
import { getRecordPartition, joinPartitions, listRangePartitions } from './partitions';
import type { Repository } from './Repository';

/** Loads the records in `range`, or all records of an undated collection. */
export async function loadRecords<Item extends StoredRecord>(
  repository: Repository,
  collection: RecordCollection<Item>,
  range?: DateRange,
): Promise<Item[]> {
  const partitionValues = await Promise.all(
    listRangePartitions(collection, range).map((partition) =>
      repository.load(collection, partition),
    ),
  );
  return joinPartitions(collection, partitionValues, range);
}

/**
 * Adds `record`, or replaces the record of its partition that `isSameRecord` matches: by default,
 * the one with its id. Rejects if `record` is invalid, because the next read would drop it.
 */
export async function saveRecord<Item extends StoredRecord>(
  repository: Repository,
  collection: RecordCollection<Item>,
  record: Item,
  isSameRecord = (other: Item): boolean => other.id === record.id,
): Promise<void> {
  const validRecord = collection.schema.parse(record);
  await repository.update(collection, getRecordPartition(collection, record), (records) =>
    records.some(isSameRecord)
      ? records.map((other) => (isSameRecord(other) ? validRecord : other))
      : [...records, validRecord],
  );
}

export function deleteRecord<Item extends StoredRecord>(
  repository: Repository,
  collection: RecordCollection<Item>,
  record: Item,
): Promise<void> {
  return repository.update(collection, getRecordPartition(collection, record), (records) =>
    records.filter(({ id }) => id !== record.id),
  );
}

/**
 * Saves an edit that can change the record's date. Between partitions, the source is removed only
 * after the destination is stored. If that write fails, the record stays where it was.
 */
export async function replaceRecord<Item extends StoredRecord>(
  repository: Repository,
  collection: RecordCollection<Item>,
  previousRecord: Item,
  record: Item,
): Promise<void> {
  await saveRecord(repository, collection, record);
  const sourcePartition = getRecordPartition(collection, previousRecord);
  if (sourcePartition === getRecordPartition(collection, record)) return;
  try {
    await repository.flush();
    await deleteRecord(repository, collection, previousRecord);
  } catch (error) {
    await deleteRecord(repository, collection, record);
    throw error;
  }
}

/** Merges `changes` into a document. Rejects if the result is invalid. */
export function updateDocument<Value extends object>(
  repository: Repository,
  collection: DocumentCollection<Value>,
  changes: Partial<Value> | ((value: Value) => Partial<Value>),
): Promise<void> {
  return repository.update(collection, SINGLE_PARTITION, (value) =>
    collection.schema.parse({
      ...value,
      ...(typeof changes === 'function' ? changes(value) : changes),
    }),
  );
}
