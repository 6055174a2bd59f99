import { getReflectionRange } from '../../core/habits/weeklyReflection';
import type { IsoDate } from '../../core/time/isoDate';
import { weeklyReflectionCollection } from '../../data/collections/habits';
import { deleteRecord, loadRecords, saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';

/** Replaces all reflections of the week with `text`. Empty `text` removes them. */
export async function saveWeeklyReflection(
  { repository, idGenerator }: Services,
  weekStart: IsoDate,
  text: string,
): Promise<void> {
  const range = getReflectionRange(weekStart);
  const reflections = await loadRecords(repository, weeklyReflectionCollection, range);
  if (text !== '') {
    const reflection = reflections.shift() ?? { id: idGenerator.createId(), weekStart };
    await saveRecord(repository, weeklyReflectionCollection, { ...reflection, text });
    // `text` replaces the remaining records, so it must be stored before they are removed.
    if (reflections.length > 0) await repository.flush();
  }
  for (const reflection of reflections) {
    await deleteRecord(repository, weeklyReflectionCollection, reflection);
  }
}
