import { getWeekday, WEEKDAYS, type IsoDate } from '../time/isoDate';

/** Returns the weekday of each column of a month grid. */
export function listColumnWeekdays(firstWeekday: number): number[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function getColumnIndex(date: IsoDate, firstWeekday: number): number {
  return listColumnWeekdays(firstWeekday).indexOf(getWeekday(date));
}
