import type { IsoDate } from '../../core/time/isoDate';
import { intentionCollection } from '../../data/collections/today';
import { getRecordPartition } from '../../data/storage/partitions';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';

/** Sets the one intention of `date`. Empty `text` removes it. */
export function saveIntention(
  { repository, idGenerator }: Services,
  date: IsoDate,
  text: string,
): Promise<void> {
  const intention = { id: idGenerator.createId(), date, text };
  if (text !== '') {
    return saveRecord(repository, intentionCollection, intention, (other) => other.date === date);
  }
  const partition = getRecordPartition(intentionCollection, intention);
  return repository.update(intentionCollection, partition, (intentions) =>
    intentions.filter((other) => other.date !== date),
  );
}
