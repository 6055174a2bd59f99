import type { AnyCollection } from '../data/storage/Collection';
import { getCacheKey } from '../data/storage/storageKeys';
import type { Services } from './services/Services';

/** Calls `listener` when a loaded value of `collections`, or a locale preference, has changed. */
export function subscribeToInputs(
  { repository, deviceLocale }: Services,
  collections: readonly AnyCollection[],
  listener: () => void,
): () => void {
  const prefixes = collections.map((collection) => getCacheKey(collection, ''));

  function listInputs(): unknown[] {
    const { values, issues } = repository.getSnapshot();
    const storedInputs = Object.keys(values)
      .filter((cacheKey) => prefixes.some((prefix) => cacheKey.startsWith(prefix)))
      .flatMap((cacheKey) => [values[cacheKey], issues[cacheKey]]);
    return [deviceLocale.getPreferences(), ...storedInputs];
  }

  let previousInputs = listInputs();
  function compareInputs(): void {
    const inputs = listInputs();
    const hasChanged =
      inputs.length !== previousInputs.length ||
      inputs.some((input, index) => input !== previousInputs[index]);
    previousInputs = inputs;
    if (hasChanged) listener();
  }

  const unsubscribers = [repository, deviceLocale].map((source) => source.subscribe(compareInputs));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
