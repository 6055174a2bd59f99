import { SINGLE_PARTITION, type AnyCollection, type DocumentCollection } from './Collection';
import type { KeyValueStorage } from './KeyValueStorage';
import { writeMetadata, type Metadata } from './metadata';
import { processInBatches, type ProgressListener } from './processInBatches';
import { parseJson } from './parseJson';
import {
  DEVICE_KEY_PREFIX,
  getSlotPrefix,
  getStorageKey,
  KEY_PREFIX,
  METADATA_KEY,
  type Slot,
} from './storageKeys';

const WRITE_BATCH_SIZE = 50;

export interface SlotContent {
  /** Serialized values by `getCacheKey`. */
  textsByCacheKey: ReadonlyMap<string, string>;
  /** Copied unchanged from the active slot. */
  retainedCollections: readonly AnyCollection[];
  onProgress?: ProgressListener;
}

/** Fields that keep their value across a slot switch. */
export interface DocumentPatch {
  document: DocumentCollection<object>;
  fields: object;
}

type Entry = [key: string, text: string];

function getInactiveSlot({ activeSlot }: Metadata): Slot {
  return activeSlot === 'a' ? 'b' : 'a';
}

async function listKeys(storage: KeyValueStorage, prefixes: string[]): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  return processInBatches(keys, WRITE_BATCH_SIZE, (batch) => storage.removeItems(batch));
}

/** Returns the stored texts of `collections` in `slot` by cache key, without validating them. */
async function readCollectionTexts(
  storage: KeyValueStorage,
  slot: Slot,
  collections: readonly AnyCollection[],
): Promise<Entry[]> {
  const prefixes = collections.map((collection) => getStorageKey(slot, collection, ''));
  const entries: Entry[] = [];
  for (const key of await listKeys(storage, prefixes)) {
    const text = await storage.getItem(key);
    if (text !== null) entries.push([key.slice(getSlotPrefix(slot).length), text]);
  }
  return entries;
}

/** Replaces the content of the inactive slot. The active slot is only read. */
export async function fillInactiveSlot(
  storage: KeyValueStorage,
  metadata: Metadata,
  { textsByCacheKey, retainedCollections, onProgress }: SlotContent,
): Promise<void> {
  const prefix = getSlotPrefix(getInactiveSlot(metadata));
  const retainedTexts = await readCollectionTexts(
    storage,
    metadata.activeSlot,
    retainedCollections,
  );
  const entries = [...textsByCacheKey, ...retainedTexts].map(([cacheKey, text]): Entry => [
    `${prefix}${cacheKey}`,
    text,
  ]);
  // A partly written slot must never be offered as the previous data.
  await writeMetadata(storage, { ...metadata, hasPreviousData: false });
  await removeKeys(storage, await listKeys(storage, [prefix]));
  await processInBatches(entries, WRITE_BATCH_SIZE, (batch) => storage.setItems(batch), onProgress);
}

/** Applies `patch` to the inactive slot, then activates that slot with one write. */
export async function switchSlot(
  storage: KeyValueStorage,
  metadata: Metadata,
  { document, fields }: DocumentPatch,
): Promise<void> {
  const activeSlot = getInactiveSlot(metadata);
  const key = getStorageKey(activeSlot, document, SINGLE_PARTITION);
  const { value } = document.parse(parseJson((await storage.getItem(key)) ?? ''));
  await storage.setItem(key, JSON.stringify({ ...value, ...fields }));
  await writeMetadata(storage, { ...metadata, activeSlot, hasPreviousData: true });
}

/** Device-only keys go last, so that an interruption cannot leave a journal without its lock. */
export async function removeAllKeys(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, [KEY_PREFIX]);
  const isDeviceKey = (key: string): boolean =>
    key === METADATA_KEY || key.startsWith(DEVICE_KEY_PREFIX);
  await removeKeys(
    storage,
    keys.filter((key) => !isDeviceKey(key)),
  );
  await removeKeys(storage, keys.filter(isDeviceKey));
}
