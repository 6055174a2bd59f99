import { createOccurrence, findRecurringTask, occursOn } from '../../core/planner/occurrences';
import type { Task, TaskInput } from '../../core/planner/taskSchema';
import { recurringTaskCollection, taskCollection } from '../../data/collections/planner';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { createDeletion, createSave, createTaskRemoval } from './recordWrites';
import { createRecurringTask, listReplacementWrites } from './taskWrites';

/** Edits a one-off task or a single occurrence. `input.recurrence` turns it into a series. */
export async function editTask(
  services: Services,
  task: Task,
  input: TaskInput,
): Promise<AppliedChange> {
  const { repository } = services;
  if (!input.recurrence) {
    return applyWrites(repository, listReplacementWrites(services, task, { ...task, ...input }));
  }
  const recurringTask = createRecurringTask(services, input, input.recurrence);
  const writes = [createSave(recurringTaskCollection, recurringTask), createTaskRemoval(task)];
  if (task.done && occursOn(recurringTask, task.date)) {
    const occurrence = createOccurrence(recurringTask, task.date);
    writes.push(createSave(taskCollection, { ...occurrence, done: true }));
  }
  return applyWrites(repository, writes);
}

/** An occurrence that equals the derived one again is no longer stored. */
export async function setTaskDone(
  { repository }: Services,
  task: Task,
  done: boolean,
): Promise<AppliedChange> {
  const save = createSave(taskCollection, { ...task, done });
  const recurringTask = findRecurringTask(await repository.load(recurringTaskCollection), task);
  const derivedTask =
    recurringTask && taskCollection.schema.parse(createOccurrence(recurringTask, task.date));
  const isDerivable = JSON.stringify(save.record) === JSON.stringify(derivedTask);
  return applyWrites(repository, [isDerivable ? createDeletion(taskCollection, task) : save]);
}

/** Deletes a one-off task or a single occurrence. */
export async function deleteTask({ repository }: Services, task: Task): Promise<AppliedChange> {
  return applyWrites(repository, [createTaskRemoval(task)]);
}
