import { endPausePeriods } from '../../core/pause/endPausePeriods';
import type { PauseFields, PausePeriod } from '../../core/pause/pausePeriodSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { pausePeriodCollection } from '../../data/collections/pause';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { deleteRecord, saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';

/** Adds a period, or replaces the one with `period.id`. */
export function savePausePeriod(
  { repository, idGenerator }: Services,
  period: PauseFields & { id?: string },
): Promise<void> {
  const id = period.id ?? idGenerator.createId();
  return saveRecord(repository, pausePeriodCollection, { ...period, id });
}

export function deletePausePeriod({ repository }: Services, period: PausePeriod): Promise<void> {
  return deleteRecord(repository, pausePeriodCollection, period);
}

/** Makes `today` the first unpaused date. Earlier dates stay paused. */
export function endPause({ repository }: Services, today: IsoDate): Promise<void> {
  return repository.update(pausePeriodCollection, SINGLE_PARTITION, (periods) =>
    endPausePeriods(periods, today),
  );
}
