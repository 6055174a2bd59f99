import { calculatePrayerTimes } from '../prayer/calculatePrayerTimes';
import { findCurrentEvent } from '../prayer/prayerTimeline';
import type { LocatedSettings } from '../settings/settingsSchema';
import { MINUTE_MS } from '../time/isoDate';
import { convertToInstant } from '../time/zonedTime';
import { findTaskInterval } from './findTaskInterval';
import { getEventSlot, type PlannerSlot } from './intervals';
import type { Task, TaskStart } from './taskSchema';

type TaskTiming = TaskStart & Pick<Task, 'date' | 'interval'>;

export function isTimed({ startTime, relativeStart }: TaskStart): boolean {
  return startTime !== undefined || relativeStart !== undefined;
}

/** Returns undefined for an untimed task. */
export function getTaskStartMs(
  { date, startTime, relativeStart }: TaskTiming,
  settings: LocatedSettings,
): number | undefined {
  if (startTime) return convertToInstant(date, startTime, settings.timezone);
  if (!relativeStart) return undefined;
  const prayerMs = calculatePrayerTimes(date, settings)[relativeStart.timeName];
  return prayerMs + relativeStart.offsetMin * MINUTE_MS;
}

/** Returns the slot in which `task` appears under `settings`. */
export function findTaskSlot(task: TaskTiming, settings: LocatedSettings): PlannerSlot {
  if (task.startTime) return findTaskInterval(task.date, task.startTime, settings);
  const startMs = getTaskStartMs(task, settings);
  return startMs === undefined
    ? { plannerDate: task.date, interval: task.interval }
    : getEventSlot(findCurrentEvent(startMs, settings));
}
