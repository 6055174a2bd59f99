import type { RamadanRecords } from '../../core/ramadan/ramadanPeriod';
import { fastLogCollection, moonSightingCollection } from '../../data/collections/ramadan';
import { settingsDocument } from '../../data/collections/settings';
import type { Services } from '../services/Services';

export async function loadRamadanRecords({
  repository,
}: Pick<Services, 'repository'>): Promise<RamadanRecords> {
  const [{ hijriAdjust }, fastLogs, sightings] = await Promise.all([
    repository.load(settingsDocument),
    repository.load(fastLogCollection),
    repository.load(moonSightingCollection),
  ]);
  return { hijriAdjust, fastLogs, sightings };
}
