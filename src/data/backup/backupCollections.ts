import { ALL_COLLECTIONS } from '../collections/allCollections';
import { journalEntryCollection } from '../collections/journal';
import type { AnyCollection } from '../storage/Collection';

export function listBackupCollections(includesJournal: boolean): AnyCollection[] {
  return ALL_COLLECTIONS.filter(
    ({ name, isDeviceOnly }) =>
      !isDeviceOnly && (includesJournal || name !== journalEntryCollection.name),
  );
}
