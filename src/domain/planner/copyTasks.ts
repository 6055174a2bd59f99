import { listDayTasks, type PlannerDay } from '../../core/planner/buildPlannerDay';
import type { Task } from '../../core/planner/taskSchema';
import { isTimed } from '../../core/planner/taskStart';
import type { LocatedSettings } from '../../core/settings/settingsSchema';
import { addDays, countDaysBetween, type IsoDate } from '../../core/time/isoDate';
import { taskCollection } from '../../data/collections/planner';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { loadPlannerDay } from './loadPlannerDay';
import { createSave } from './recordWrites';
import { createTask } from './taskWrites';

/** Adds a one-off copy of `task` on the calendar date `date`. */
export async function copyTask(
  services: Services,
  task: Task,
  date: IsoDate,
): Promise<AppliedChange> {
  const copy = createTask(services, { ...task, date });
  return applyWrites(services.repository, [createSave(taskCollection, copy)]);
}

function getDuplicateKey(task: Task): string {
  const { date, title, startTime, relativeStart, interval } = task;
  return JSON.stringify([date, title, isTimed(task) ? (startTime ?? relativeStart) : interval]);
}

/** Copies each task of `day` by the same number of days, unless `date` already has it. */
export async function copyDay(
  services: Services,
  day: PlannerDay,
  date: IsoDate,
  settings: LocatedSettings,
): Promise<AppliedChange> {
  const existingTasks = listDayTasks(await loadPlannerDay(services, date, settings));
  const existingKeys = new Set(existingTasks.map(({ task }) => getDuplicateKey(task)));
  const existingOccurrenceKeys = new Set(
    existingTasks.map(({ task }) => `${task.date}/${task.seriesId}`),
  );
  const dayCount = countDaysBetween(day.date, date);
  const writes = listDayTasks(day)
    .map(({ task }) => ({ ...task, date: addDays(task.date, dayCount) }))
    .filter((task) => !existingKeys.has(getDuplicateKey(task)))
    .filter(
      (task) => !task.seriesId || !existingOccurrenceKeys.has(`${task.date}/${task.seriesId}`),
    )
    .map((task) => createSave(taskCollection, createTask(services, task)));
  return applyWrites(services.repository, writes);
}
