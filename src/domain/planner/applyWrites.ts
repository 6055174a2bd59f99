import type { Repository } from '../../data/storage/Repository';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { RecordWrite } from './recordWrites';

export interface AppliedChange {
  writeCount: number;
  /** Restores the records that the change replaced. */
  undo(): Promise<unknown>;
}

type KeyWrites = [RecordWrite, ...RecordWrite[]];

function groupByKey(writes: RecordWrite[]): KeyWrites[] {
  const groups = new Map<string, KeyWrites>();
  for (const write of writes) {
    const key = getCacheKey(write.collection, write.partition);
    const group = groups.get(key);
    if (group) group.push(write);
    else groups.set(key, [write]);
  }
  return [...groups.values()];
}

/** Updates each key once, and prepends the inverse of each applied write to `inverseWrites`. */
async function updateKeys(
  repository: Repository,
  writes: RecordWrite[],
  inverseWrites: RecordWrite[] = [],
): Promise<void> {
  for (const group of groupByKey(writes)) {
    await repository.update(group[0].collection, group[0].partition, (records) => {
      const recordsById = new Map(records.map((record) => [record.id, record]));
      for (const write of group) {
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
  const groups = groupByKey(writes);
  try {
    if (groups.length > 1 && removals.length > 0 && additions.length > 0) {
      // A failed read must reject before the first removal, because a revert is not ordered.
      await Promise.all(
        groups.map(([write]) => repository.load(write.collection, write.partition)),
      );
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
