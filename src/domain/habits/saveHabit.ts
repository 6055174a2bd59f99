import { reviseHabit } from '../../core/habits/habitSchedule';
import { habitSchema, type HabitChanges, type HabitFields } from '../../core/habits/habitSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { habitCollection } from '../../data/collections/habits';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

export function addHabit(
  { repository, idGenerator, clock }: Services,
  fields: HabitFields,
  today: IsoDate,
): Promise<void> {
  return saveRecord(repository, habitCollection, {
    ...fields,
    id: idGenerator.createId(),
    archived: false,
    createdAt: getTimestamp(clock),
    startDate: today,
    previousSchedules: [],
  });
}

/** Edits, archives or restores a habit from `today` on. */
export function updateHabit(
  { repository }: Services,
  habitId: string,
  changes: HabitChanges,
  today: IsoDate,
): Promise<void> {
  return repository.update(habitCollection, SINGLE_PARTITION, (habits) =>
    habits.map((habit) =>
      habit.id === habitId ? habitSchema.parse(reviseHabit(habit, changes, today)) : habit,
    ),
  );
}
