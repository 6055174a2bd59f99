import { createFakeStorage, type FakeStorage } from '../dev/fakes/createFakeStorage';
import version1Backup from './fixtures/version1/backup.json';
import version1Storage from './fixtures/version1/storage.json';

/** A supporter's phone with a locked journal, and the same records as the version 1 backup. */
export function createVersion1Storage(): FakeStorage {
  const entries = Object.entries(version1Storage).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );
  return createFakeStorage(new Map(entries));
}

/** Returns the version 1 backup with these replacements. `undefined` removes a field. */
export function createBackupText(collections: object = {}, fields: object = {}): string {
  return JSON.stringify({
    ...version1Backup,
    collections: { ...version1Backup.collections, ...collections },
    ...fields,
  });
}

export function copyEntries({ entries }: FakeStorage): Map<string, string> {
  return new Map([...entries.keys()].map((key) => [key, entries.get(key) ?? '']));
}
