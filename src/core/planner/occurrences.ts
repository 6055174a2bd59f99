import {
  countDaysBetween,
  getWeekday,
  listDates,
  type DateRange,
  type IsoDate,
} from '../time/isoDate';
import type { Recurrence, RecurringTask, Task } from './taskSchema';

export function occursOn({ startDate, endDate, weekdays }: RecurringTask, date: IsoDate): boolean {
  return date >= startDate && date <= (endDate ?? date) && weekdays.includes(getWeekday(date));
}

export function createOccurrence(recurringTask: RecurringTask, date: IsoDate): Task {
  const { weekdays, startDate, endDate, ...fields } = recurringTask;
  // The date replaces the UUID's first group, so a stored occurrence has the derived one's id.
  const id = `${date.replaceAll('-', '')}${fields.seriesId.slice('YYYYMMDD'.length)}`;
  return { ...fields, id, date, done: false };
}

/** Returns the record from which `task` derives, unless it is a one-off or its series ended. */
export function findRecurringTask(
  recurringTasks: readonly RecurringTask[],
  { seriesId, date }: Task,
): RecurringTask | undefined {
  return recurringTasks.find((other) => other.seriesId === seriesId && occursOn(other, date));
}

/** Joins the `storedTasks` of `range` with the derived occurrences, without the skipped ones. */
export function listTasksInRange(
  storedTasks: readonly Task[],
  recurringTasks: readonly RecurringTask[],
  range: DateRange,
): Task[] {
  const occurrences = listDates(range).flatMap((date) =>
    recurringTasks
      .filter((recurringTask) => occursOn(recurringTask, date))
      .map((recurringTask) => createOccurrence(recurringTask, date)),
  );
  const tasksById = new Map([...occurrences, ...storedTasks].map((task) => [task.id, task]));
  return [...tasksById.values()].filter(({ isSkipped }) => !isSkipped);
}

/** Returns how the series of `task` repeats from its date on, up to the end of the whole series. */
export function findRecurrence(
  recurringTasks: readonly RecurringTask[],
  { seriesId, date }: Task,
): Recurrence | undefined {
  const remainingRecords = recurringTasks
    .filter((other) => other.seriesId === seriesId && (other.endDate ?? date) >= date)
    .sort((first, second) => countDaysBetween(second.startDate, first.startDate));
  const [firstRecord] = remainingRecords;
  return (
    firstRecord && { weekdays: firstRecord.weekdays, endDate: remainingRecords.at(-1)?.endDate }
  );
}
