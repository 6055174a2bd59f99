import type { PlannerSlot } from '../../core/planner/intervals';
import { insertTask } from '../../core/planner/taskOrder';
import type { Task } from '../../core/planner/taskSchema';
import type { LocatedSettings } from '../../core/settings/settingsSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { taskCollection } from '../../data/collections/planner';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { loadPlannerDay } from './loadPlannerDay';
import { createSave } from './recordWrites';
import { listReplacementWrites } from './taskWrites';

export interface MoveTarget extends PlannerSlot {
  /** The position among the slot's other untimed tasks. Defaults to the end. */
  index?: number;
}

/** Moves `task` to `target`, and clears its start time. */
export async function moveTaskToInterval(
  services: Services,
  task: Task,
  { plannerDate, interval, index }: MoveTarget,
  settings: LocatedSettings,
): Promise<AppliedChange> {
  const { intervals } = await loadPlannerDay(services, plannerDate, settings);
  const siblings = intervals
    .flatMap(({ tasks }) => tasks)
    .filter((other) => other.interval === interval && other.startMs === undefined)
    .map((other) => other.task)
    .filter(({ id }) => id !== task.id);
  const [movedTask, ...shiftedSiblings] = insertTask(
    { ...task, date: plannerDate, interval, startTime: undefined, relativeStart: undefined },
    siblings,
    index ?? siblings.length,
  );
  return applyWrites(services.repository, [
    ...listReplacementWrites(services, task, movedTask),
    ...shiftedSiblings.map((sibling) => createSave(taskCollection, sibling)),
  ]);
}

/** Moves `task` to the calendar date `date`, with its start time. */
export async function moveTaskToDate(
  services: Services,
  task: Task,
  date: IsoDate,
): Promise<AppliedChange> {
  return applyWrites(services.repository, listReplacementWrites(services, task, { ...task, date }));
}
