import type { Prayer } from '../../core/prayer/prayerNames';
import type { IsoDate } from '../../core/time/isoDate';
import { prayerLogCollection } from '../../data/collections/today';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

/** `date` is the date whose times the prayer belongs to, also when it is marked after midnight. */
export function setPrayerMarked(
  { repository, idGenerator, clock }: Services,
  { date, prayer, prayed }: { date: IsoDate; prayer: Prayer; prayed: boolean },
): Promise<void> {
  return saveRecord(
    repository,
    prayerLogCollection,
    { id: idGenerator.createId(), date, prayer, prayed, loggedAt: getTimestamp(clock) },
    (log) => log.date === date && log.prayer === prayer,
  );
}
