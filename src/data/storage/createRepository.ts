import { SINGLE_PARTITION } from './Collection';
import { createSharedLock } from './createSharedLock';
import { createValueCache } from './createValueCache';
import type { KeyValueStorage } from './KeyValueStorage';
import { openMetadata, type Metadata } from './metadata';
import { MIGRATIONS, type Migration } from './migrations';
import type { Repository } from './Repository';
import { fillInactiveSlot, removeAllKeys, switchSlot } from './slots';
import { StorageError } from './StorageError';

/** The lock keeps reads and writes of single values out of a slot switch or an erase. */
export function createRepository(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Repository {
  const { runShared, runExclusive } = createSharedLock();
  const cache = createValueCache(storage, getMetadata);
  let metadataPromise: Promise<Metadata> | undefined;

  function getMetadata(): Promise<Metadata> {
    metadataPromise ??= openMetadata(storage, migrations).catch((error: unknown) => {
      metadataPromise = undefined;
      throw error;
    });
    return metadataPromise;
  }

  /** Reloads after a failure too, because a write that reports an error can still have applied. */
  async function writeAndReload(writeKeys: () => Promise<void>): Promise<void> {
    try {
      await writeKeys();
    } catch (cause) {
      throw new StorageError('WRITE_FAILED', 'could not replace the stored data', { cause });
    } finally {
      metadataPromise = undefined;
      await cache.reload();
    }
  }

  return {
    load: (collection, partition) => runShared(() => cache.load(collection, partition)),
    read: async (collection, partition = SINGLE_PARTITION) =>
      (await runShared(() => cache.readParsed(collection, partition))).value,
    readParsed: (collection, partition) => runShared(() => cache.readParsed(collection, partition)),
    update: (collection, partition, getNextValue) =>
      runShared(() => cache.update(collection, partition, getNextValue)),
    listPartitions: (collection) => runShared(() => cache.listPartitions(collection)),
    flush: () => runShared(cache.flush),
    resolveIssues: () => runShared(cache.resolveIssues),
    getSnapshot: cache.getSnapshot,
    subscribe: cache.subscribe,

    hasPreviousData: async () => (await runShared(getMetadata)).hasPreviousData,

    replaceData: (content, patch) =>
      runExclusive(async () => {
        await cache.flush();
        const metadata = await getMetadata();
        await writeAndReload(async () => {
          await fillInactiveSlot(storage, metadata, content);
          await switchSlot(storage, metadata, patch);
        });
      }),

    restorePreviousData: (patch) =>
      runExclusive(async () => {
        await cache.flush();
        const metadata = await getMetadata();
        if (!metadata.hasPreviousData) throw new Error('metadata.hasPreviousData is false');
        await writeAndReload(() => switchSlot(storage, metadata, patch));
      }),

    eraseAll: () =>
      runExclusive(async () => {
        await cache.discardWrites();
        await writeAndReload(() => removeAllKeys(storage));
      }),
  };
}
