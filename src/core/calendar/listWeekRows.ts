import {
  addDays,
  countDaysBetween,
  getWeekRange,
  WEEKDAYS,
  type DateRange,
  type IsoDate,
} from '../time/isoDate';

/** Returns the seven dates of each week that `range` touches. */
export function listWeekRows(range: DateRange, firstWeekday: number): IsoDate[][] {
  const { start } = getWeekRange(range.start, firstWeekday);
  const weekCount = Math.floor(countDaysBetween(start, range.end) / WEEKDAYS.length) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    WEEKDAYS.map((_weekday, dayIndex) => addDays(start, weekIndex * WEEKDAYS.length + dayIndex)),
  );
}
