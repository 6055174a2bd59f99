import { addDays } from '../core/time/isoDate';
import { ALL_COLLECTIONS } from '../data/collections/allCollections';
import { taskCollection } from '../data/collections/planner';
import { settingsDocument } from '../data/collections/settings';
import { intentionCollection, prayerLogCollection } from '../data/collections/today';
import { loadRecords } from '../data/storage/records';
import type { Services } from './services/Services';
import { getToday } from './time/displayTime';

async function loadTodayPartitions(services: Services): Promise<void> {
  const { repository } = services;
  const today = getToday(services, await repository.load(settingsDocument));
  // A planner day runs from Fajr to Fajr, so Today can show records of the adjacent dates.
  const range = { start: addDays(today, -1), end: addDays(today, 1) };
  await Promise.all([
    loadRecords(repository, prayerLogCollection, range),
    loadRecords(repository, intentionCollection, range),
    loadRecords(repository, taskCollection, range),
  ]);
}

/** Loads what the first screen needs. Never rejects: the repository reports failed reads. */
export async function loadStartupData(services: Services): Promise<void> {
  const undatedCollections = ALL_COLLECTIONS.filter(({ partitioning }) => partitioning === 'none');
  await Promise.allSettled([
    ...undatedCollections.map((collection) => services.repository.load<unknown>(collection)),
    loadTodayPartitions(services),
  ]);
}
