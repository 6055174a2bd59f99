import type { FastStatus } from '../../core/ramadan/ramadanSchemas';
import type { IsoDate } from '../../core/time/isoDate';
import { fastLogCollection } from '../../data/collections/ramadan';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';

/** Sets the one status of `date`. An undefined `status` removes it. */
export function setFastStatus(
  { repository, idGenerator }: Services,
  date: IsoDate,
  status: FastStatus | undefined,
): Promise<void> {
  if (!status) {
    return repository.update(fastLogCollection, SINGLE_PARTITION, (logs) =>
      logs.filter((log) => log.date !== date),
    );
  }
  const fastLog = { id: idGenerator.createId(), date, status };
  return saveRecord(repository, fastLogCollection, fastLog, (log) => log.date === date);
}
