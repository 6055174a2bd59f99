import { z } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';
import type { Migration } from './migrations';
import { parseJson } from './parseJson';
import { StorageError } from './StorageError';
import { getSlotPrefix, METADATA_KEY, SLOTS } from './storageKeys';

// The version is checked on its own, because a newer app can have changed the other fields.
const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const metadataSchema = versionSchema.extend({
  activeSlot: z.enum(SLOTS),
  /** True while the inactive slot holds the complete data that the last slot switch replaced. */
  hasPreviousData: z.boolean().default(false),
});

export type Metadata = z.infer<typeof metadataSchema>;

/** Metadata for a new installation, or for one whose metadata is corrupt. */
async function inferMetadata(storage: KeyValueStorage, schemaVersion: number): Promise<Metadata> {
  const keys = await storage.getAllKeys();
  const usedSlots = SLOTS.filter((slot) => keys.some((key) => key.startsWith(getSlotPrefix(slot))));
  // With two used slots the active one is unknown, so the other one stays reachable.
  return { schemaVersion, activeSlot: usedSlots[0] ?? 'a', hasPreviousData: usedSlots.length > 1 };
}

export function writeMetadata(storage: KeyValueStorage, metadata: Metadata): Promise<void> {
  return storage.setItem(METADATA_KEY, JSON.stringify(metadata));
}

/** Reads the metadata and runs outstanding migrations. Rejects if a newer app wrote the data. */
export async function openMetadata(
  storage: KeyValueStorage,
  migrations: readonly Migration[],
): Promise<Metadata> {
  const supportedVersion = migrations.length + 1;
  const json = parseJson((await storage.getItem(METADATA_KEY)) ?? '');

  const storedVersion = versionSchema.safeParse(json).data?.schemaVersion ?? supportedVersion;
  if (storedVersion > supportedVersion) {
    throw new StorageError(
      'NEWER_VERSION',
      `schemaVersion ${storedVersion} is newer than the supported version ${supportedVersion}`,
    );
  }

  let metadata = metadataSchema.safeParse(json).data;
  if (!metadata) {
    metadata = await inferMetadata(storage, storedVersion);
    await writeMetadata(storage, metadata);
  }
  for (const migrate of migrations.slice(metadata.schemaVersion - 1)) {
    await migrate(storage);
    metadata = { ...metadata, schemaVersion: metadata.schemaVersion + 1 };
    await writeMetadata(storage, metadata);
  }
  return metadata;
}
