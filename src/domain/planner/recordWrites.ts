import type { RecurringTask, Task } from '../../core/planner/taskSchema';
import { addDays, type IsoDate } from '../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../data/collections/planner';
import type { RecordCollection, StoredRecord } from '../../data/storage/Collection';
import { getRecordPartition } from '../../data/storage/partitions';

export interface RecordWrite {
  collection: RecordCollection<StoredRecord>;
  partition: string;
  id: string;
  /** Undefined deletes the record. */
  record: StoredRecord | undefined;
  /** True if the write takes a task out of the plan. */
  isRemoval: boolean;
}

export function createSave<Item extends StoredRecord>(
  collection: RecordCollection<Item>,
  record: Item,
): RecordWrite {
  const partition = getRecordPartition(collection, record);
  const validRecord = collection.schema.parse(record);
  return { collection, partition, id: record.id, record: validRecord, isRemoval: false };
}

export function createDeletion<Item extends StoredRecord>(
  collection: RecordCollection<Item>,
  record: Item,
): RecordWrite {
  const partition = getRecordPartition(collection, record);
  return { collection, partition, id: record.id, record: undefined, isRemoval: true };
}

/** Ends `recurringTask` on the day before `date`, and deletes it if it starts on or after `date`. */
export function createSeriesRemoval(recurringTask: RecurringTask, date: IsoDate): RecordWrite {
  if (recurringTask.startDate >= date)
    return createDeletion(recurringTaskCollection, recurringTask);
  const endDate = addDays(date, -1);
  return { ...createSave(recurringTaskCollection, { ...recurringTask, endDate }), isRemoval: true };
}

/** Deletes a one-off task, and stores an occurrence as skipped so that it is not derived again. */
export function createTaskRemoval(task: Task): RecordWrite {
  if (!task.seriesId) return createDeletion(taskCollection, task);
  return { ...createSave(taskCollection, { ...task, isSkipped: true }), isRemoval: true };
}
