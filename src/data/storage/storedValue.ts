import type { Collection } from './Collection';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Metadata } from './metadata';
import { parseJson } from './parseJson';
import { StorageError } from './StorageError';
import { getCacheKey, getStorageKey, RECOVERY_KEY_PREFIX } from './storageKeys';

export interface StoredValue<Value> {
  storageKey: string;
  value: Value;
  /** The stored text, if part of it is invalid and it has no recovery copy yet. */
  corruptText?: string;
}

/** Reads from the active slot. Rejects with a `StorageError`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  getMetadata: () => Promise<Metadata>,
  collection: Collection<Value>,
  partition: string,
): Promise<StoredValue<Value>> {
  try {
    const storageKey = getStorageKey((await getMetadata()).activeSlot, collection, partition);
    const text = await storage.getItem(storageKey);
    if (text === null) return { storageKey, value: collection.defaultValue };
    const { value, isIntact } = collection.parse(parseJson(text));
    return { storageKey, value, corruptText: isIntact ? undefined : text };
  } catch (cause) {
    if (cause instanceof StorageError) throw cause;
    const message = `could not read ${getCacheKey(collection, partition)}`;
    throw new StorageError('READ_FAILED', message, { cause });
  }
}

export async function copyToRecoveryKey(
  storage: KeyValueStorage,
  cacheKey: string,
  text: string,
): Promise<void> {
  const prefix = `${RECOVERY_KEY_PREFIX}${cacheKey}/`;
  const copyCount = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).length;
  await storage.setItem(`${prefix}${copyCount + 1}`, text);
}
