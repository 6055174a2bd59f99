import { createFakeStorage, type EntryStore, type FakeStorage } from './fakes/createFakeStorage';
import type { PreviewParameters } from './PreviewParameters';
import { createSampleEntries, isSampleName } from './samples/createSampleEntries';

const localStorageEntries: EntryStore = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

function createEntryStore(parameters: PreviewParameters): EntryStore {
  const { sample } = parameters;
  // Ten years of data exceed the quota of localStorage.
  if (sample === 'decade') return createSampleEntries(sample, parameters);
  if (sample !== undefined && isSampleName(sample) && localStorage.length === 0) {
    createSampleEntries(sample, parameters).forEach((text, key) => localStorage.setItem(key, text));
  }
  return localStorageEntries;
}

/** `sample` seeds an empty browser storage. `failRead` and `failWrite` name keys that fail. */
export function createPreviewStorage(parameters: PreviewParameters): FakeStorage {
  const storage = createFakeStorage(createEntryStore(parameters));
  storage.failingReadKey = parameters.failRead;
  storage.failingWriteKey = parameters.failWrite;
  return storage;
}
