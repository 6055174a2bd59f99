import type { Task } from '../../core/planner/taskSchema';
import { taskCollection } from '../../data/collections/planner';
import type { RecordCollection, StoredRecord } from '../../data/storage/Collection';
import { getRecordPartition } from '../../data/storage/partitions';
import type { Repository } from '../../data/storage/Repository';
import { getCacheKey } from '../../data/storage/storageKeys';

export interface AppliedChange {
  writeCount: number;
  /** Restores the records that the change replaced. */
  undo(): Promise<unknown>;
}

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

/** Deletes a one-off task, and stores an occurrence as skipped so that it is not derived again. */
export function createTaskRemoval(task: Task): RecordWrite {
  if (!task.seriesId) return createDeletion(taskCollection, task);
  return { ...createSave(taskCollection, { ...task, isSkipped: true }), isRemoval: true };
}

function groupByKey(writes: RecordWrite[]): [RecordWrite, ...RecordWrite[]][] {
  const groups = new Map<string, [RecordWrite, ...RecordWrite[]]>();
  for (const write of writes) {
    const key = getCacheKey(write.collection, write.partition);
    groups.set(key, [write, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}

/** Updates each key once, and appends the inverse of each applied write to `inverseWrites`. */
async function updateKeys(
  repository: Repository,
  writes: RecordWrite[],
  inverseWrites: RecordWrite[] = [],
): Promise<void> {
  for (const group of groupByKey(writes)) {
    await repository.update(group[0].collection, group[0].partition, (records) => {
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const write of group.reverse()) {
        inverseWrites.unshift({
          ...write,
          record: recordsById.get(write.id),
          isRemoval: !write.isRemoval,
        });
        if (write.record) recordsById.set(write.id, write.record);
        else recordsById.delete(write.id);
      }
      return [...recordsById.values()];
    });
  }
}

/**
 * Applies `writes` as one change. Across keys, removals wait until the other writes are stored, so
 * that an interruption loses no task. If a step fails, the change is reverted and this rejects.
 */
export async function applyWrites(
  repository: Repository,
  writes: RecordWrite[],
): Promise<AppliedChange> {
  const inverseWrites: RecordWrite[] = [];
  const removals = writes.filter(({ isRemoval }) => isRemoval);
  const additions = writes.filter(({ isRemoval }) => !isRemoval);
  try {
    if (groupByKey(writes).length > 1 && removals.length > 0 && additions.length > 0) {
      await updateKeys(repository, additions, inverseWrites);
      await repository.flush();
      await updateKeys(repository, removals, inverseWrites);
    } else {
      await updateKeys(repository, writes, inverseWrites);
    }
  } catch (error) {
    await updateKeys(repository, inverseWrites);
    throw error;
  }
  return { writeCount: writes.length, undo: () => applyWrites(repository, inverseWrites) };
}
