import type { RecurringTask, Recurrence, Task, TaskInput } from '../../core/planner/taskSchema';
import { taskCollection } from '../../data/collections/planner';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';
import { createSave, createTaskRemoval, type RecordWrite } from './recordWrites';

/** Returns a new one-off task that is not done. `input` can be an existing task. */
export function createTask({ idGenerator, clock }: Services, input: TaskInput): Task {
  const createdAt = getTimestamp(clock);
  return { createdAt, ...input, id: idGenerator.createId(), seriesId: undefined, done: false };
}

export function createRecurringTask(
  { idGenerator, clock }: Services,
  { date, ...details }: TaskInput,
  recurrence: Recurrence,
): RecurringTask {
  const id = idGenerator.createId();
  const createdAt = getTimestamp(clock);
  return { ...details, ...recurrence, id, seriesId: id, startDate: date, createdAt };
}

/** A task that changes its date gets a new id and leaves its series. */
export function listReplacementWrites(
  services: Services,
  previousTask: Task,
  task: Task,
): RecordWrite[] {
  if (task.date === previousTask.date) return [createSave(taskCollection, task)];
  return [
    createSave(taskCollection, { ...createTask(services, task), done: task.done }),
    createTaskRemoval(previousTask),
  ];
}
