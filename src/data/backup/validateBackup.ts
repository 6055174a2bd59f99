import type { z } from 'zod';

import { BackupError } from '../../core/backup/BackupError';
import { parseBackupFile } from '../../core/backup/backupFile';
import type { IsoDate } from '../../core/time/isoDate';
import { ALL_COLLECTIONS } from '../collections/allCollections';
import { journalEntryCollection } from '../collections/journal';
import { settingsDocument } from '../collections/settings';
import {
  SINGLE_PARTITION,
  type AnyCollection,
  type DocumentCollection,
  type RecordCollection,
  type StoredRecord,
} from '../storage/Collection';
import { getRecordPartition } from '../storage/partitions';
import { processInBatches, type ProgressListener } from '../storage/processInBatches';
import { serializeValue } from '../storage/serializeValue';
import { getCacheKey } from '../storage/storageKeys';
import { listBackupCollections } from './backupCollections';

const VALIDATION_BATCH_SIZE = 1000;

export interface ValidatedBackup {
  exportDate: IsoDate;
  includesJournal: boolean;
  /** By collection name. */
  recordCounts: Record<string, number>;
  textsByCacheKey: Map<string, string>;
}

type ValuesByPartition = [partition: string, value: unknown][];

function getInvalidField(error: z.ZodError): string | undefined {
  return error.issues[0]?.path.join('.') || undefined;
}

/** An absent document or field takes its default, as in storage. Only the settings are required. */
function validateDocument(document: DocumentCollection<object>, json: unknown): ValuesByPartition {
  if (json === undefined && document.name !== settingsDocument.name) return [];
  const { value, isIntact } = document.parse(json);
  if (isIntact) return [[SINGLE_PARTITION, value]];
  const { error } = document.schema.safeParse(Object.assign({}, document.defaultValue, json));
  const field = error && getInvalidField(error);
  throw new BackupError('INVALID_COLLECTION', { collectionName: document.name, field });
}

/** An id is unique per partition only: an interrupted move leaves a record in two partitions. */
async function validateRecords(
  collection: RecordCollection<StoredRecord>,
  json: unknown = [],
  onProgress: ProgressListener,
): Promise<ValuesByPartition> {
  const collectionName = collection.name;
  if (!Array.isArray(json)) throw new BackupError('INVALID_COLLECTION', { collectionName });
  const partitions = new Map<string, Map<string, StoredRecord>>();
  let recordIndex = 0;

  function addRecord(item: unknown): void {
    const { data: record, error } = collection.schema.safeParse(item);
    if (error) {
      const field = getInvalidField(error);
      throw new BackupError('INVALID_RECORD', { collectionName, recordIndex, field });
    }
    const partition = getRecordPartition(collection, record);
    const recordsById = partitions.get(partition) ?? new Map<string, StoredRecord>();
    if (recordsById.has(record.id)) {
      throw new BackupError('INVALID_RECORD', { collectionName, recordIndex, field: 'id' });
    }
    partitions.set(partition, recordsById.set(record.id, record));
    recordIndex += 1;
  }

  await processInBatches(
    json,
    VALIDATION_BATCH_SIZE,
    (items) => items.forEach(addRecord),
    onProgress,
  );
  return [...partitions].map(([partition, records]) => [partition, [...records.values()]]);
}

function serializeWithinLimit(collection: AnyCollection, value: unknown): string | null {
  try {
    return serializeValue(collection.name, value);
  } catch {
    throw new BackupError('VALUE_TOO_LARGE', { collectionName: collection.name });
  }
}

function countRecords(json: unknown): number {
  return Array.isArray(json) ? json.length : 0;
}

/** Validates a whole file and converts it to storage values. Rejects with a `BackupError`. */
export async function validateBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  const { exportDate, collections } = parseBackupFile(text);
  const unknownName = Object.keys(collections).find((key) =>
    ALL_COLLECTIONS.every(({ name }) => name !== key),
  );
  if (unknownName !== undefined) {
    throw new BackupError('UNKNOWN_COLLECTION', { collectionName: unknownName });
  }

  const includesJournal = journalEntryCollection.name in collections;
  const totalCount = Object.values(collections).reduce<number>(
    (sum, json) => sum + countRecords(json),
    0,
  );
  const recordCounts: Record<string, number> = {};
  const textsByCacheKey = new Map<string, string>();
  let validatedCount = 0;

  for (const collection of listBackupCollections(includesJournal)) {
    const json = collections[collection.name];
    const recordCount = countRecords(json);
    const reportProgress: ProgressListener = (fraction) =>
      onProgress?.((validatedCount + fraction * recordCount) / totalCount);
    const values =
      collection.kind === 'document'
        ? validateDocument(collection, json)
        : await validateRecords(collection, json, reportProgress);
    for (const [partition, value] of values) {
      const valueText = serializeWithinLimit(collection, value);
      if (valueText !== null) textsByCacheKey.set(getCacheKey(collection, partition), valueText);
    }
    if (collection.kind === 'records') recordCounts[collection.name] = recordCount;
    validatedCount += recordCount;
  }
  return { exportDate, includesJournal, recordCounts, textsByCacheKey };
}
