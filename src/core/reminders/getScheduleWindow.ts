import { findPausePeriod } from '../pause/findPausePeriod';
import type { PausePeriod } from '../pause/pausePeriodSchema';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  SUPPORTED_DATE_RANGE,
  type IsoDate,
} from '../time/isoDate';
import { getZonedDate } from '../time/zonedTime';

const SCHEDULE_DAY_COUNT = 7;

export interface ScheduleWindow {
  /** Unpaused dates in ascending order. */
  dates: IsoDate[];
  /** No reminder is scheduled after this instant. */
  endMs: number;
}

/** Returns the next seven days that are not paused, however far away they are. */
export function getScheduleWindow(
  nowMs: number,
  timezone: string,
  pausePeriods: readonly PausePeriod[],
): ScheduleWindow {
  const findPause = (date: IsoDate): PausePeriod | undefined =>
    findPausePeriod(pausePeriods, date, 'pausesReminders');
  const today = getZonedDate(nowMs, timezone);
  const futureDates: IsoDate[] = [];
  let date = today;
  while (futureDates.length < SCHEDULE_DAY_COUNT && date < SUPPORTED_DATE_RANGE.end) {
    date = addDays(date, 1);
    const pause = findPause(date);
    if (pause) date = pause.endDate ?? SUPPORTED_DATE_RANGE.end;
    else futureDates.push(date);
  }

  // The previous date's Isha can fall after midnight.
  const startedDates = [addDays(today, -1), today].filter((other) => !findPause(other));
  // The rest of today and the start of the last date add up to one day.
  const isLastDatePartial =
    startedDates.includes(today) && futureDates.length === SCHEDULE_DAY_COUNT;
  return {
    dates: [...startedDates, ...futureDates],
    endMs: isLastDatePartial ? nowMs + countDaysBetween(today, date) * DAY_MS : Infinity,
  };
}
