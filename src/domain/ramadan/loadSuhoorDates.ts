import { listFastingDates } from '../../core/ramadan/listFastingDates';
import type { DateRange, IsoDate } from '../../core/time/isoDate';
import { settingsDocument } from '../../data/collections/settings';
import type { Services } from '../services/Services';
import { loadRamadanRecords } from './loadRamadanRecords';

/**
 * Returns the fasting days in `range`, or none while Ramadan mode is off. The result depends on the
 * settings, `fastLogCollection` and `moonSightingCollection`. Rejects if a read fails.
 */
export async function loadSuhoorDates(
  services: Pick<Services, 'repository'>,
  range: DateRange,
): Promise<IsoDate[]> {
  const { ramadanMode } = await services.repository.load(settingsDocument);
  return ramadanMode ? listFastingDates(range, await loadRamadanRecords(services)) : [];
}
