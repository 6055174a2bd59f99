import type { Habit } from '../../core/habits/habitSchema';
import { habitCollection, habitEntryCollection } from '../../data/collections/habits';
import { deleteRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';

/**
 * Removes `habit` and its entries. A failed read changes nothing, and the habit is removed last,
 * so that an interrupted deletion can be repeated and leaves no orphaned entries.
 */
export async function deleteHabit({ repository }: Services, habit: Habit): Promise<void> {
  const affectedPartitions: string[] = [];
  for (const partition of await repository.listPartitions(habitEntryCollection)) {
    const entries = await repository.read(habitEntryCollection, partition);
    if (entries.some(({ habitId }) => habitId === habit.id)) affectedPartitions.push(partition);
  }
  for (const partition of affectedPartitions) {
    await repository.update(habitEntryCollection, partition, (entries) =>
      entries.filter(({ habitId }) => habitId !== habit.id),
    );
  }
  await repository.flush();
  await deleteRecord(repository, habitCollection, habit);
}
