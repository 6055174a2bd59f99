import type {
  DocumentCollection,
  RecordCollection,
  StoredRecord,
} from '../../src/data/storage/Collection';
import { SINGLE_PARTITION } from '../../src/data/storage/Collection';
import { getRecordPartition } from '../../src/data/storage/partitions';
import { getStorageKey } from '../../src/data/storage/storageKeys';

export interface SampleWriter {
  /** Returns the next of a fixed sequence of UUIDs. */
  createId(): string;
  addRecords<Item extends StoredRecord>(
    collection: RecordCollection<Item>,
    records: NoInfer<Item>[],
  ): void;
  setDocument<Value extends object>(
    document: DocumentCollection<Value>,
    changes: Partial<Value>,
  ): void;
  getEntries(): Map<string, string>;
}

/** Builds storage entries directly, which is much faster than writing through the repository. */
export function createSampleWriter(): SampleWriter {
  const recordsByKey = new Map<string, StoredRecord[]>();
  const documentsByKey = new Map<string, object>();
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
    addRecords(collection, records) {
      for (const record of records) {
        const key = getStorageKey('a', collection, getRecordPartition(collection, record));
        const partitionRecords = recordsByKey.get(key) ?? [];
        partitionRecords.push(record);
        recordsByKey.set(key, partitionRecords);
      }
    },
    setDocument(document, changes) {
      const key = getStorageKey('a', document, SINGLE_PARTITION);
      documentsByKey.set(key, { ...document.defaultValue, ...documentsByKey.get(key), ...changes });
    },
    getEntries: () =>
      new Map(
        [...documentsByKey, ...recordsByKey].map(([key, value]) => [key, JSON.stringify(value)]),
      ),
  };
}
