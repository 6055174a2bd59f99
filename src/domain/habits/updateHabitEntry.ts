import { getEntryValue, MAX_ENTRY_VALUE } from '../../core/habits/habitEntrySchema';
import type { Habit } from '../../core/habits/habitSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { habitCollection, habitEntryCollection } from '../../data/collections/habits';
import { settingsDocument } from '../../data/collections/settings';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { getRecordPartition } from '../../data/storage/partitions';
import { loadRecords } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getDisplayDate } from '../time/displayTime';

function setStartDate({ repository }: Services, habit: Habit, startDate: IsoDate): Promise<void> {
  return repository.update(habitCollection, SINGLE_PARTITION, (habits) =>
    habits.map((other) => (other.id === habit.id ? { ...other, startDate } : other)),
  );
}

/** Returns the date of creation, or of the first entry if that is earlier. */
async function findStartDate(
  { repository, deviceLocale }: Services,
  habit: Habit,
): Promise<IsoDate> {
  const settings = await repository.load(settingsDocument);
  const creationDate = getDisplayDate(deviceLocale, settings, Date.parse(habit.createdAt));
  if (creationDate <= habit.startDate) return habit.startDate;
  const entries = await loadRecords(repository, habitEntryCollection, {
    start: habit.startDate,
    end: creationDate,
  });
  const entryDates = entries.filter(({ habitId }) => habitId === habit.id).map(({ date }) => date);
  return entryDates.sort()[0] ?? creationDate;
}

/**
 * Sets the one entry of `habit` on `date`, and removes it at 0. `getNextValue` receives the stored
 * value, so that taps between two renders all count.
 */
export async function updateHabitEntry(
  services: Services,
  habit: Habit,
  date: IsoDate,
  getNextValue: (value: number) => number,
): Promise<void> {
  const { repository, idGenerator } = services;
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
  if (value > 0 && date < habit.startDate) await setStartDate(services, habit, date);
  if (value <= 0 && date === habit.startDate)
    await setStartDate(services, habit, await findStartDate(services, habit));
}
