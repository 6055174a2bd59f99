import { findPausePeriod } from '../pause/findPausePeriod';
import type { PausePeriod } from '../pause/pausePeriodSchema';
import { addDays, getWeekday, type IsoDate } from '../time/isoDate';
import type { Habit, HabitChanges, HabitSchedule } from './habitSchema';

/** Returns the schedule that applies on `date`. The oldest also applies before `startDate`. */
export function getSchedule(habit: Habit, date: IsoDate): HabitSchedule {
  return habit.previousSchedules.find(({ endDate }) => date <= endDate) ?? habit;
}

export function isHabitActive(
  habit: Habit,
  date: IsoDate,
  pausePeriods: readonly PausePeriod[],
): boolean {
  const { archived, weekdays } = getSchedule(habit, date);
  return (
    !archived &&
    weekdays.includes(getWeekday(date)) &&
    !findPausePeriod(pausePeriods, date, 'pausesHabits')
  );
}

function isSameSchedule(first: HabitSchedule, second: HabitSchedule): boolean {
  return (
    first.type === second.type &&
    first.target === second.target &&
    first.archived === second.archived &&
    first.weekdays.length === second.weekdays.length &&
    first.weekdays.every((weekday) => second.weekdays.includes(weekday))
  );
}

/** Applies `changes` from `today` on. Every earlier date keeps its schedule. */
export function reviseHabit(habit: Habit, changes: HabitChanges, today: IsoDate): Habit {
  const revisedHabit = { ...habit, ...changes };
  // A habit that starts today has no history, so the edit also corrects the rest of its week.
  if (habit.startDate >= today) return { ...revisedHabit, previousSchedules: [] };

  const yesterday = addDays(today, -1);
  const { type, target, weekdays, archived } = getSchedule(habit, yesterday);
  const lastSchedule = { type, target, weekdays, archived, endDate: yesterday };
  const olderSchedules = habit.previousSchedules.filter(({ endDate }) => endDate < yesterday);
  return {
    ...revisedHabit,
    previousSchedules: isSameSchedule(lastSchedule, revisedHabit)
      ? olderSchedules
      : [...olderSchedules, lastSchedule],
  };
}
