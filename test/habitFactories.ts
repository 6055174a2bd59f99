import { randomUUID } from 'node:crypto';

import type { HabitEntry } from '../src/core/habits/habitEntrySchema';
import type { Habit } from '../src/core/habits/habitSchema';
import type { PausePeriod } from '../src/core/pause/pausePeriodSchema';
import { WEEKDAYS, type IsoDate } from '../src/core/time/isoDate';

/** A count habit with target 8 that is active every day from Monday 4 January 2027. */
export function createHabit(fields: Partial<Habit> = {}): Habit {
  return {
    id: randomUUID(),
    name: 'Water',
    icon: 'WATER',
    type: 'COUNT',
    target: 8,
    weekdays: WEEKDAYS,
    archived: false,
    createdAt: '2027-01-04T08:00:00.000Z',
    startDate: '2027-01-04',
    previousSchedules: [],
    ...fields,
  };
}

export function createHabitEntries({ id }: Habit, dates: IsoDate[], value = 8): HabitEntry[] {
  return dates.map((date) => ({ id: randomUUID(), habitId: id, date, value }));
}

export function createPausePeriod(fields: Partial<PausePeriod> = {}): PausePeriod {
  return {
    id: randomUUID(),
    startDate: '2027-01-09',
    endDate: null,
    pausesReminders: true,
    pausesHabits: true,
    ...fields,
  };
}
