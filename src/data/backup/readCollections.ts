import type { Settings } from '../../core/settings/settingsSchema';
import { settingsDocument } from '../collections/settings';
import { SINGLE_PARTITION, type AnyCollection } from '../storage/Collection';
import { processInBatches, type ProgressListener } from '../storage/processInBatches';
import type { Repository } from '../storage/Repository';
import { listBackupCollections } from './backupCollections';

const READ_BATCH_SIZE = 8;

export interface ReadCollectionsResult {
  /** The `collections` field of a backup file. */
  collections: Record<string, unknown>;
  /** The collections of which a value was unreadable or partly invalid. */
  incompleteCollectionNames: string[];
}

interface ValueAddress {
  collection: AnyCollection;
  partition: string;
}

async function listValueAddresses(
  repository: Repository,
  collection: AnyCollection,
): Promise<ValueAddress[]> {
  const isDated = collection.partitioning !== 'none';
  const partitions = isDated ? await repository.listPartitions(collection) : [SINGLE_PARTITION];
  return partitions.map((partition) => ({ collection, partition }));
}

function joinValues(collection: AnyCollection, values: unknown[]): unknown {
  if (collection.kind === 'records') return values.flat();
  if (collection.name !== settingsDocument.name) return values[0];
  return { ...(values[0] as Settings), supporter: undefined };
}

/** Reads every exported value, without adding it to the cache. */
export async function readCollections(
  repository: Repository,
  includesJournal: boolean,
  onProgress?: ProgressListener,
): Promise<ReadCollectionsResult> {
  const collections = listBackupCollections(includesJournal);
  const addresses = await Promise.all(
    collections.map((collection) => listValueAddresses(repository, collection)),
  );
  const valuesByCollection = new Map(
    collections.map((collection) => [collection, [] as unknown[]]),
  );
  const incompleteNames = new Set<string>();

  async function readValue({ collection, partition }: ValueAddress): Promise<unknown> {
    const { value, isIntact } = await repository
      .readParsed<unknown>(collection, partition)
      .catch(() => ({ value: collection.defaultValue, isIntact: false }));
    if (!isIntact) incompleteNames.add(collection.name);
    return value;
  }

  async function readBatch(batch: ValueAddress[]): Promise<void> {
    const values = await Promise.all(batch.map(readValue));
    batch.forEach(({ collection }, index) =>
      valuesByCollection.get(collection)?.push(values[index]),
    );
  }

  await processInBatches(addresses.flat(), READ_BATCH_SIZE, readBatch, onProgress);
  return {
    collections: Object.fromEntries(
      [...valuesByCollection].map(([collection, values]) => [
        collection.name,
        joinValues(collection, values),
      ]),
    ),
    incompleteCollectionNames: [...incompleteNames],
  };
}
