import type { TaskInput } from '../../core/planner/taskSchema';
import { recurringTaskCollection, taskCollection } from '../../data/collections/planner';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { createSave } from './recordWrites';
import { createRecurringTask, createTask } from './taskWrites';

/** Adds a one-off task, or a recurring task if `input.recurrence` is set. */
export async function addTask(services: Services, input: TaskInput): Promise<AppliedChange> {
  const write = input.recurrence
    ? createSave(recurringTaskCollection, createRecurringTask(services, input, input.recurrence))
    : createSave(taskCollection, createTask(services, input));
  return applyWrites(services.repository, [write]);
}
