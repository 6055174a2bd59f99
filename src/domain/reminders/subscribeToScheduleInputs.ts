import { pausePeriodCollection } from '../../data/collections/pause';
import * as ramadanCollections from '../../data/collections/ramadan';
import * as reminderCollections from '../../data/collections/reminders';
import { settingsDocument } from '../../data/collections/settings';
import type { AnyCollection } from '../../data/storage/Collection';
import { getCacheKey } from '../../data/storage/storageKeys';
import type { Services } from '../services/Services';

const INPUT_COLLECTIONS: AnyCollection[] = [
  settingsDocument,
  pausePeriodCollection,
  ...Object.values(reminderCollections),
  ...Object.values<AnyCollection>(ramadanCollections),
];
const INPUT_KEY_PREFIXES = INPUT_COLLECTIONS.map((collection) => getCacheKey(collection, ''));

function listInputs({ repository, deviceLocale }: Services): unknown[] {
  const { values, issues } = repository.getSnapshot();
  const storedInputs = Object.keys(values)
    .filter((cacheKey) => INPUT_KEY_PREFIXES.some((prefix) => cacheKey.startsWith(prefix)))
    .flatMap((cacheKey) => [values[cacheKey], issues[cacheKey]]);
  return [deviceLocale.getPreferences(), ...storedInputs];
}

/** Calls `listener` when anything that `rescheduleReminders` reads has changed, except the time. */
export function subscribeToScheduleInputs(services: Services, listener: () => void): () => void {
  let previousInputs = listInputs(services);

  function compareInputs(): void {
    const inputs = listInputs(services);
    const hasChanged =
      inputs.length !== previousInputs.length ||
      inputs.some((input, index) => input !== previousInputs[index]);
    previousInputs = inputs;
    if (hasChanged) listener();
  }

  const unsubscribers = [services.repository, services.deviceLocale].map((source) =>
    source.subscribe(compareInputs),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
