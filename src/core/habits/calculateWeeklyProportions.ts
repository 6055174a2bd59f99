import type { PausePeriod } from '../pause/pausePeriodSchema';
import { listDates, type DateRange } from '../time/isoDate';
import { getEntryValue, type HabitEntry } from './habitEntrySchema';
import { getSchedule, isHabitActive } from './habitSchedule';
import type { Habit } from './habitSchema';

export interface HabitRecords {
  habits: readonly Habit[];
  entries: readonly HabitEntry[];
  pausePeriods: readonly PausePeriod[];
}

export interface WeeklyProportion {
  habit: Habit;
  completedDayCount: number;
  activeDayCount: number;
}

/** Omits each habit that starts after `week` or has no active day in it. */
export function calculateWeeklyProportions(
  { habits, entries, pausePeriods }: HabitRecords,
  week: DateRange,
): WeeklyProportion[] {
  const dates = listDates(week);
  return habits
    .filter(({ startDate }) => startDate <= week.end)
    .map((habit) => {
      const activeDates = dates.filter((date) => isHabitActive(habit, date, pausePeriods));
      const completedDates = activeDates.filter(
        (date) =>
          getEntryValue(entries, { habitId: habit.id, date }) >= getSchedule(habit, date).target,
      );
      return {
        habit,
        completedDayCount: completedDates.length,
        activeDayCount: activeDates.length,
      };
    })
    .filter(({ activeDayCount }) => activeDayCount > 0);
}
