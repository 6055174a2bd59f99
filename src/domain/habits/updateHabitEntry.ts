import { getEntryValue, MAX_ENTRY_VALUE } from '../../core/habits/habitEntrySchema';
import type { Habit } from '../../core/habits/habitSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { habitCollection, habitEntryCollection } from '../../data/collections/habits';
import { getRecordPartition } from '../../data/storage/partitions';
import { saveRecord } from '../../data/storage/records';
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
  await repository.update(habitEntryCollection, partition, (entries) => {
    const value = Math.min(MAX_ENTRY_VALUE, getNextValue(getEntryValue(entries, entry)));
    const otherEntries = entries.filter(
      (other) => other.habitId !== habit.id || other.date !== date,
    );
    return value > 0 ? [...otherEntries, { ...entry, value }] : otherEntries;
  });
  if (date < habit.startDate) {
    await saveRecord(repository, habitCollection, { ...habit, startDate: date });
  }
}
