import type { KeyValueStorage } from '../../src/data/storage/KeyValueStorage';

/** The part of `Map` that holds the fake's entries. */
export interface EntryStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

export interface FakeStorage extends KeyValueStorage {
  entries: EntryStore;
  /** Reads of keys that contain this text reject. */
  failingReadKey?: string;
  /** Writes and removals of keys that contain this text reject. */
  failingWriteKey?: string;
}

export function createFakeStorage(entries: EntryStore = new Map<string, string>()): FakeStorage {
  function assertAvailable(key: string, failingKey: string | undefined): void {
    if (failingKey !== undefined && key.includes(failingKey)) {
      throw new Error(`simulated storage failure for key ${key}`);
    }
  }

  const storage: FakeStorage = {
    entries,
    async getItem(key) {
      assertAvailable(key, storage.failingReadKey);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      assertAvailable(key, storage.failingWriteKey);
      entries.set(key, value);
    },
    async removeItem(key) {
      assertAvailable(key, storage.failingWriteKey);
      entries.delete(key);
    },
    async setItems(items) {
      for (const [key, value] of items) await this.setItem(key, value);
    },
    async removeItems(keys) {
      for (const key of keys) await this.removeItem(key);
    },
    getAllKeys: async () => [...entries.keys()],
  };
  return storage;
}
