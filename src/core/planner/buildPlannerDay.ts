import { calculatePrayerTimes } from '../prayer/calculatePrayerTimes';
import type { TimeName } from '../prayer/prayerNames';
import { findNextPrayer } from '../prayer/prayerTimeline';
import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, MINUTE_MS, type DateRange, type IsoDate } from '../time/isoDate';
import { getSlotSpan, isSameSlot, type PlannerSlot, type TimeSpan } from './intervals';
import { findRecurringTask, listTasksInRange } from './occurrences';
import { getSortOrder } from './taskOrder';
import { INTERVALS, type RecurringTask, type Task } from './taskSchema';
import { findTaskSlot, getTaskStartMs } from './taskStart';

export interface PlannedTask extends PlannerSlot {
  task: Task;
  /** Undefined for an untimed task. */
  startMs: number | undefined;
  /** The weekdays of the series, if the task is an occurrence. */
  weekdays: number[] | undefined;
  /** The prayer that begins before the task ends. */
  overrunTimeName: TimeName | undefined;
  /** The title of the first other task that takes place at the same time. */
  overlappingTitle: string | undefined;
}

export interface PlannedInterval extends PlannerSlot, TimeSpan {
  /** Timed tasks in time order, then untimed ones in the user's order. */
  tasks: PlannedTask[];
  /** Negative if the interval is overfilled. */
  freeMinutes: number;
}

export interface PlannerDay {
  date: IsoDate;
  /** Tasks of `date` that start before its Fajr. They are also in the previous day's night. */
  beforeFajrTasks: PlannedTask[];
  intervals: PlannedInterval[];
}

interface TaskSpan extends TimeSpan {
  task: Task;
}

/** Returns the calendar dates whose tasks can appear in, or run into, the planner day `date`. */
export function getPlannerDayRange(date: IsoDate): DateRange {
  return { start: addDays(date, -1), end: addDays(date, 1) };
}

export function listDayTasks({ beforeFajrTasks, intervals }: PlannerDay): PlannedTask[] {
  return [...beforeFajrTasks, ...intervals.flatMap(({ tasks }) => tasks)];
}

function listTaskSpans(tasks: Task[], settings: LocatedSettings): TaskSpan[] {
  return tasks
    .flatMap((task) => {
      const startMs = getTaskStartMs(task, settings);
      if (startMs === undefined) return [];
      return { task, startMs, endMs: startMs + (task.durationMin ?? 0) * MINUTE_MS };
    })
    .sort((first, second) => first.startMs - second.startMs);
}

function isOverlapping(first: TimeSpan, second: TimeSpan): boolean {
  return (
    first.startMs === second.startMs ||
    (first.startMs < second.endMs && second.startMs < first.endMs)
  );
}

/** `spans` must be in start order. Time that several spans share is subtracted once. */
function calculateFreeMinutes(bounds: TimeSpan, spans: TimeSpan[], tasks: PlannedTask[]): number {
  let freeMs = bounds.endMs - bounds.startMs;
  let coveredUntilMs = bounds.startMs;
  for (const span of spans) {
    const endMs = Math.min(span.endMs, bounds.endMs);
    freeMs -= Math.max(0, endMs - Math.max(span.startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return tasks
    .filter(({ startMs }) => startMs === undefined)
    .reduce((minutes, { task }) => minutes - (task.durationMin ?? 0), freeMs / MINUTE_MS);
}

function comparePlannedTasks(first: PlannedTask, second: PlannedTask): number {
  const untimedMs = Number.MAX_SAFE_INTEGER;
  return (
    (first.startMs ?? untimedMs) - (second.startMs ?? untimedMs) ||
    getSortOrder(first.task) - getSortOrder(second.task)
  );
}

/** `storedTasks` must include the records of `getPlannerDayRange(date)`. */
export function buildPlannerDay(
  date: IsoDate,
  storedTasks: readonly Task[],
  recurringTasks: readonly RecurringTask[],
  settings: LocatedSettings,
): PlannerDay {
  const tasks = listTasksInRange(storedTasks, recurringTasks, getPlannerDayRange(date));
  const spans = listTaskSpans(tasks, settings);
  const dayStartMs = calculatePrayerTimes(date, settings).fajr;
  const dayEndMs = calculatePrayerTimes(addDays(date, 1), settings).fajr;

  function planTask(task: Task): PlannedTask | [] {
    const span = spans.find((other) => other.task === task);
    const startsInDay = span && span.startMs >= dayStartMs && span.startMs < dayEndMs;
    if (task.date !== date && !startsInDay) return [];
    const nextPrayer = span && findNextPrayer(span.startMs, settings);
    return {
      ...findTaskSlot(task, settings),
      task,
      startMs: span?.startMs,
      weekdays: findRecurringTask(recurringTasks, task)?.weekdays,
      overrunTimeName:
        nextPrayer && span.endMs > nextPrayer.instantMs ? nextPrayer.timeName : undefined,
      overlappingTitle:
        span && spans.find((other) => other !== span && isOverlapping(span, other))?.task.title,
    };
  }

  const plannedTasks = tasks.flatMap(planTask).sort(comparePlannedTasks);
  return {
    date,
    beforeFajrTasks: plannedTasks.filter(({ plannerDate }) => plannerDate < date),
    intervals: INTERVALS.map((interval) => {
      const slot = { plannerDate: date, interval };
      const bounds = getSlotSpan(slot, settings);
      const slotTasks = plannedTasks.filter((plannedTask) => isSameSlot(plannedTask, slot));
      const freeMinutes = calculateFreeMinutes(bounds, spans, slotTasks);
      return { ...slot, ...bounds, tasks: slotTasks, freeMinutes };
    }),
  };
}
