import { getEntryValue, MAX_ENTRY_VALUE } from '../../core/habits/habitEntrySchema';
import type { Habit } from '../../core/habits/habitSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { habitCollection, habitEntryCollection } from '../../data/collections/habits';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { getRecordPartition } from '../../data/storage/partitions';
import type { Services } from '../services/Services';

/**
 * Sets the one entry of `habit` on `date`, and removes it at 0. `getNextValue` receives the stored
 * value, so that taps between two renders all count.
 */
export async function updateHabitEntry(
  { repository, idGenerator }: Services,
  habit: Habit,
  date: IsoDate,
  getNextValue: (value: number) => number,
): Promise<void> {
  const entry = { id: idGenerator.createId(), habitId: habit.id, date, value: 0 };
  const partition = getRecordPartition(habitEntryCollection, entry);
  let value = 0;
  await repository.update(habitEntryCollection, partition, (entries) => {
    value = Math.min(MAX_ENTRY_VALUE, getNextValue(getEntryValue(entries, entry)));
    const otherEntries = entries.filter(
      (other) => other.habitId !== habit.id || other.date !== date,
    );
    return value > 0 ? [...otherEntries, { ...entry, value }] : otherEntries;
  });
  if (value <= 0 || date >= habit.startDate) return;
  await repository.update(habitCollection, SINGLE_PARTITION, (habits) =>
    habits.map((other) =>
      other.id === habit.id && date < other.startDate ? { ...other, startDate: date } : other,
    ),
  );
}
