import { isSameMonthEnd } from '../../core/ramadan/ramadanPeriod';
import { addDays, type IsoDate } from '../../core/time/isoDate';
import { moonSightingCollection } from '../../data/collections/ramadan';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { updateSettings } from '../settings/updateSettings';

/** Sets the one answer for the month that ends near `date`. Undefined removes it. */
export function saveMoonSighting(
  { repository, idGenerator }: Services,
  date: IsoDate,
  hasMonthEnded: boolean | undefined,
): Promise<void> {
  if (hasMonthEnded === undefined) {
    return repository.update(moonSightingCollection, SINGLE_PARTITION, (sightings) =>
      sightings.filter((sighting) => !isSameMonthEnd(sighting.date, date)),
    );
  }
  return saveRecord(
    repository,
    moonSightingCollection,
    { id: idGenerator.createId(), date, hasMonthEnded },
    (sighting) => isSameMonthEnd(sighting.date, date),
  );
}

/** Changes `hijriAdjust`, and keeps the first day of Ramadan at `firstFastDate`. */
export async function alignHijriDate(
  services: Services,
  hijriAdjust: number,
  firstFastDate: IsoDate,
): Promise<void> {
  await saveMoonSighting(services, addDays(firstFastDate, -1), true);
  await updateSettings(services, { hijriAdjust });
}
