import { SINGLE_PARTITION, type Collection } from './Collection';
import { createSnapshotStore } from './createSnapshotStore';
import { createWriteQueue } from './createWriteQueue';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Metadata } from './metadata';
import type { ValueAccess } from './Repository';
import { serializeValue } from './serializeValue';
import { StorageError } from './StorageError';
import { getCacheKey, getStorageKey } from './storageKeys';
import { copyToRecoveryKey, readStoredValue, type StoredValue } from './storedValue';

export interface ValueCache extends ValueAccess {
  /** Drops the waiting writes, and waits for the running ones. */
  discardWrites(): Promise<void>;
  /** Reads every value of the snapshot again, and publishes them in one change. Never rejects. */
  reload(): Promise<void>;
}

/** Caches the values of the active slot, and writes their changes. */
export function createValueCache(
  storage: KeyValueStorage,
  getMetadata: () => Promise<Metadata>,
): ValueCache {
  const snapshotStore = createSnapshotStore();
  const writeQueue = createWriteQueue((cacheKey, hasFailed) =>
    snapshotStore.setIssue(cacheKey, hasFailed ? 'WRITE_FAILED' : undefined),
  );
  const cache = new Map<string, StoredValue<unknown>>();
  const runningLoads = new Map<string, Promise<StoredValue<unknown>>>();
  /** For each value with a read issue, the operation that resolves it. */
  const issueResolvers = new Map<string, () => unknown>();
  /** For each value of the snapshot, the operation that loads it. */
  const loaders = new Map<string, () => unknown>();

  async function readIntoCache<Value>(
    collection: Collection<Value>,
    partition: string,
  ): Promise<StoredValue<Value>> {
    const cacheKey = getCacheKey(collection, partition);
    const loadValue = (): unknown => loadStoredValue(collection, partition);
    loaders.set(cacheKey, loadValue);
    try {
      const stored = await readStoredValue(storage, getMetadata, collection, partition);
      cache.set(cacheKey, stored);
      if (stored.corruptText === undefined) issueResolvers.delete(cacheKey);
      else issueResolvers.set(cacheKey, () => enqueueWrite(cacheKey, stored, stored.value));
      snapshotStore.setIssue(cacheKey, stored.corruptText === undefined ? undefined : 'CORRUPT');
      snapshotStore.setValue(cacheKey, stored.value);
      return stored;
    } catch (error) {
      const isNewerVersion = error instanceof StorageError && error.code === 'NEWER_VERSION';
      issueResolvers.set(cacheKey, loadValue);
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

  function enqueueWrite<Value>(cacheKey: string, stored: StoredValue<Value>, value: Value): void {
    const text = serializeValue(cacheKey, value);
    stored.value = value;
    issueResolvers.delete(cacheKey);
    writeQueue.enqueue(cacheKey, async () => {
      if (stored.corruptText !== undefined) {
        await copyToRecoveryKey(storage, cacheKey, stored.corruptText);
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

    async readParsed(collection, partition) {
      const { value, corruptText } =
        getCachedValue(collection, partition) ??
        (await readStoredValue(storage, getMetadata, collection, partition));
      return { value, isIntact: corruptText === undefined };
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

    discardWrites: writeQueue.discard,

    reload() {
      cache.clear();
      issueResolvers.clear();
      return snapshotStore.rebuildSnapshot(() =>
        Promise.allSettled([...loaders.values()].map((loadValue) => loadValue())),
      );
    },

    getSnapshot: snapshotStore.getSnapshot,
    subscribe: snapshotStore.subscribe,
  };
}
