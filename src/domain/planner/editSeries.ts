import { createOccurrence, occursOn } from '../../core/planner/occurrences';
import type { Task, TaskInput } from '../../core/planner/taskSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../data/collections/planner';
import { getRecordPartition } from '../../data/storage/partitions';
import type { Repository } from '../../data/storage/Repository';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { createDeletion, createSave, createSeriesRemoval, type RecordWrite } from './recordWrites';
import { createRecurringTask, createTask } from './taskWrites';

/** Returns the stored occurrences of the series of `occurrence`, from its date on. */
async function loadFollowingOccurrences(repository: Repository, occurrence: Task): Promise<Task[]> {
  const firstPartition = getRecordPartition(taskCollection, occurrence);
  const partitionValues = await Promise.all(
    (await repository.listPartitions(taskCollection))
      .filter((partition) => partition >= firstPartition)
      .map((partition) => repository.load(taskCollection, partition)),
  );
  return partitionValues
    .flat()
    .filter(({ seriesId, date }) => seriesId === occurrence.seriesId && date >= occurrence.date);
}

/** Returns the writes that end the series of `occurrence` on the day before `date`. */
async function listEndWrites(
  repository: Repository,
  { seriesId }: Task,
  date: IsoDate,
): Promise<RecordWrite[]> {
  return (await repository.load(recurringTaskCollection))
    .filter((other) => other.seriesId === seriesId && (other.endDate ?? date) >= date)
    .map((other) => createSeriesRemoval(other, date));
}

/** Deletes `occurrence` and the following ones, except those that are already completed. */
export async function deleteSeries(
  { repository }: Services,
  occurrence: Task,
): Promise<AppliedChange> {
  const storedOccurrences = await loadFollowingOccurrences(repository, occurrence);
  return applyWrites(repository, [
    ...(await listEndWrites(repository, occurrence, occurrence.date)),
    ...storedOccurrences
      .filter(
        ({ id, done, isSkipped }) =>
          isSkipped || !done || (occurrence.done && id === occurrence.id),
      )
      .map((task) => createDeletion(taskCollection, task)),
  ]);
}

/**
 * Replaces `occurrence` and the following ones with `input`. Completed and skipped dates stay so.
 * Without `input.recurrence`, the series ends and one task remains.
 */
export async function editSeries(
  services: Services,
  occurrence: Task,
  input: TaskInput,
): Promise<AppliedChange> {
  const { repository } = services;
  const { seriesId = occurrence.id, sortOrder, createdAt, done } = occurrence;
  const splitDate = input.recurrence && input.date < occurrence.date ? input.date : occurrence.date;
  const recurringTask = input.recurrence && {
    ...createRecurringTask(services, input, input.recurrence),
    ...{ seriesId, sortOrder, createdAt },
  };

  function listOccurrenceWrites(task: Task): RecordWrite | [] {
    if (recurringTask && task.isSkipped) return [];
    if (recurringTask && task.done && occursOn(recurringTask, task.date)) {
      return createSave(taskCollection, {
        ...createOccurrence(recurringTask, task.date),
        done: true,
      });
    }
    const isRetained = task.done && (recurringTask !== undefined || task.id !== occurrence.id);
    return isRetained ? [] : createDeletion(taskCollection, task);
  }

  return applyWrites(repository, [
    recurringTask
      ? createSave(recurringTaskCollection, recurringTask)
      : createSave(taskCollection, { ...createTask(services, input), done }),
    ...(await listEndWrites(repository, occurrence, splitDate)),
    ...(await loadFollowingOccurrences(repository, occurrence)).flatMap(listOccurrenceWrites),
  ]);
}
