import { SINGLE_PARTITION, type Collection } from './Collection';
import { createSnapshotStore } from './createSnapshotStore';
import { createWriteQueue } from './createWriteQueue';
import type { KeyValueStorage } from './KeyValueStorage';
import { openMetadata, type Metadata } from './metadata';
import { MIGRATIONS, type Migration } from './migrations';
import { parseJson } from './parseJson';
import type { Repository } from './Repository';
import { serializeValue } from './serializeValue';
import { StorageError } from './StorageError';
import { getCacheKey, getStorageKey, RECOVERY_KEY_PREFIX } from './storageKeys';

interface StoredValue<Value> {
  storageKey: string;
  value: Value;
  /** The stored text, if part of it is invalid and it has no recovery copy yet. */
  corruptText?: string;
}

export function createRepository(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Repository {
  const snapshotStore = createSnapshotStore();
  const writeQueue = createWriteQueue((cacheKey, hasFailed) =>
    snapshotStore.setIssue(cacheKey, hasFailed ? 'WRITE_FAILED' : undefined),
  );
  const cache = new Map<string, StoredValue<unknown>>();
  const runningLoads = new Map<string, Promise<StoredValue<unknown>>>();
  /** For each value with a read issue, the operation that resolves it. */
  const issueResolvers = new Map<string, () => unknown>();
  let metadataPromise: Promise<Metadata> | undefined;

  function getMetadata(): Promise<Metadata> {
    metadataPromise ??= openMetadata(storage, migrations).catch((error: unknown) => {
      metadataPromise = undefined;
      throw error;
    });
    return metadataPromise;
  }

  async function readStoredValue<Value>(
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

  async function readIntoCache<Value>(
    collection: Collection<Value>,
    partition: string,
  ): Promise<StoredValue<Value>> {
    const cacheKey = getCacheKey(collection, partition);
    try {
      const stored = await readStoredValue(collection, partition);
      cache.set(cacheKey, stored);
      if (stored.corruptText === undefined) issueResolvers.delete(cacheKey);
      else issueResolvers.set(cacheKey, () => enqueueWrite(cacheKey, stored, stored.value));
      snapshotStore.setIssue(cacheKey, stored.corruptText === undefined ? undefined : 'CORRUPT');
      snapshotStore.setValue(cacheKey, stored.value);
      return stored;
    } catch (error) {
      const isNewerVersion = error instanceof StorageError && error.code === 'NEWER_VERSION';
      issueResolvers.set(cacheKey, () => loadStoredValue(collection, partition));
      snapshotStore.setIssue(cacheKey, isNewerVersion ? 'NEWER_VERSION' : 'READ_FAILED');
      snapshotStore.setValue(cacheKey, collection.defaultValue);
      throw error;
    } finally {
      runningLoads.delete(cacheKey);
    }
  }

  function getCachedValue<Value>(
    collection: Collection<Value>,
    partition: string,
  ): StoredValue<Value> | undefined {
    return cache.get(getCacheKey(collection, partition)) as StoredValue<Value> | undefined;
  }

  function loadStoredValue<Value>(
    collection: Collection<Value>,
    partition: string,
  ): StoredValue<Value> | Promise<StoredValue<Value>> {
    const cached = getCachedValue(collection, partition);
    if (cached) return cached;
    const cacheKey = getCacheKey(collection, partition);
    const runningLoad = runningLoads.get(cacheKey) ?? readIntoCache(collection, partition);
    runningLoads.set(cacheKey, runningLoad);
    return runningLoad as Promise<StoredValue<Value>>;
  }

  async function copyToRecoveryKey(cacheKey: string, text: string): Promise<void> {
    const prefix = `${RECOVERY_KEY_PREFIX}${cacheKey}/`;
    const copyCount = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).length;
    await storage.setItem(`${prefix}${copyCount + 1}`, text);
  }

  function enqueueWrite<Value>(cacheKey: string, stored: StoredValue<Value>, value: Value): void {
    const text = serializeValue(cacheKey, value);
    stored.value = value;
    issueResolvers.delete(cacheKey);
    writeQueue.enqueue(cacheKey, async () => {
      if (stored.corruptText !== undefined) {
        await copyToRecoveryKey(cacheKey, stored.corruptText);
        stored.corruptText = undefined;
      }
      const { storageKey } = stored;
      await (text === null ? storage.removeItem(storageKey) : storage.setItem(storageKey, text));
    });
    snapshotStore.setValue(cacheKey, value);
  }

  return {
    async load(collection, partition = SINGLE_PARTITION) {
      return (await loadStoredValue(collection, partition)).value;
    },

    async read(collection, partition = SINGLE_PARTITION) {
      const cached = getCachedValue(collection, partition);
      return (cached ?? (await readStoredValue(collection, partition))).value;
    },

    async update(collection, partition, getNextValue) {
      const stored =
        getCachedValue(collection, partition) ?? (await loadStoredValue(collection, partition));
      const nextValue = getNextValue(stored.value);
      if (nextValue === stored.value) return;
      enqueueWrite(getCacheKey(collection, partition), stored, nextValue);
    },

    async listPartitions(collection) {
      const prefix = getStorageKey((await getMetadata()).activeSlot, collection, '');
      const keys = new Set(await storage.getAllKeys());
      // The cache is ahead of the storage while a write is pending.
      for (const { storageKey, value } of cache.values()) {
        if (Array.isArray(value) && value.length === 0) keys.delete(storageKey);
        else keys.add(storageKey);
      }
      return [...keys]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .sort();
    },

    flush: writeQueue.flush,

    async resolveIssues() {
      await Promise.all([...issueResolvers.values()].map((resolveIssue) => resolveIssue()));
      await writeQueue.flush();
    },

    getSnapshot: snapshotStore.getSnapshot,
    subscribe: snapshotStore.subscribe,
  };
}
