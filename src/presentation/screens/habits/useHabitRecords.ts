import type { HabitRecords } from '../../../core/habits/calculateWeeklyProportions';
import type { DateRange } from '../../../core/time/isoDate';
import { habitCollection, habitEntryCollection } from '../../../data/collections/habits';
import { pausePeriodCollection } from '../../../data/collections/pause';
import { useRecords } from '../../hooks/useRecords';

/** Returns undefined while the entries of `week` load. */
export function useHabitRecords(week: DateRange): HabitRecords | undefined {
  const habits = useRecords(habitCollection);
  const entries = useRecords(habitEntryCollection, week);
  const pausePeriods = useRecords(pausePeriodCollection);
  return habits && entries && pausePeriods && { habits, entries, pausePeriods };
}
