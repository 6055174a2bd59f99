import type { CountedDhikr } from '../../core/adhkar/adhkarProgress';
import type { AdhkarListKey } from '../../core/adhkar/dhikrCountSchema';
import { dhikrCountCollection } from '../../data/collections/adhkar';
import { getRecordPartition } from '../../data/storage/partitions';
import type { Services } from '../services/Services';

/**
 * Adds `delta` to a count, within 0..`repeat`. The count is read inside the update, so a tap that
 * arrives before the screen has rendered the previous one is not lost.
 */
export async function changeDhikrCount(
  { repository, idGenerator, hapticFeedback }: Services,
  { date, session }: AdhkarListKey,
  { id: dhikrId, repeat }: CountedDhikr,
  delta: 1 | -1,
): Promise<void> {
  const emptyRecord = { id: idGenerator.createId(), dhikrId, date, session, count: 0 };
  const partition = getRecordPartition(dhikrCountCollection, emptyRecord);
  let hasFinished = false;
  await repository.update(dhikrCountCollection, partition, (records) => {
    const record =
      records.find(
        (other) => other.date === date && other.session === session && other.dhikrId === dhikrId,
      ) ?? emptyRecord;
    const count = Math.min(repeat, Math.max(0, Math.min(repeat, record.count) + delta));
    if (count === record.count) return records;
    hasFinished = count === repeat;
    const otherRecords = records.filter((other) => other !== record);
    return count === 0 ? otherRecords : [...otherRecords, { ...record, count }];
  });
  if (hasFinished) hapticFeedback.pulse('light');
}
