import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { settingsDocument } from '../../collections/settings';
import { intentionCollection } from '../../collections/today';
import { createRepository } from '../createRepository';
import { WRITE_RETRY_DELAY_MS } from '../createWriteQueue';
import { saveRecord } from '../records';

const MONTH = '2027-01';
const patch = { document: settingsDocument, fields: {} };

function createIntention(day: number, text: string) {
  return { id: `00000000-0000-4000-8000-00000000000${day}`, date: `${MONTH}-0${day}`, text };
}

const original = createIntention(1, 'Original');
const imported = createIntention(2, 'Imported');
const added = createIntention(3, 'Added');
const content = {
  textsByCacheKey: new Map([[`intentions/${MONTH}`, JSON.stringify([imported])]]),
  retainedCollections: [],
};

function createSubject() {
  const entries = new Map([[`bayn/a/intentions/${MONTH}`, JSON.stringify([original])]]);
  const storage = createFakeStorage(entries);
  const readSlot = (slot: string) => JSON.parse(entries.get(`bayn/${slot}/intentions/${MONTH}`)!);
  return { entries, storage, readSlot, repository: createRepository(storage) };
}

afterEach(() => void jest.useRealTimers());

it('stores an update that began before the switch in the previous slot', async () => {
  const { repository, readSlot } = createSubject();
  await Promise.all([
    saveRecord(repository, intentionCollection, added),
    repository.replaceData(content, patch),
  ]);
  expect([readSlot('a'), readSlot('b')]).toEqual([[original, added], [imported]]);
});

it('applies an update that arrives during the switch to the new data', async () => {
  const { repository, readSlot } = createSubject();
  await repository.load(intentionCollection, MONTH);
  await Promise.all([
    repository.replaceData(content, patch),
    saveRecord(repository, intentionCollection, added),
  ]);
  await repository.flush();
  expect([readSlot('a'), readSlot('b')]).toEqual([[original], [imported, added]]);
});

it('does not cache the old result of a load that was running', async () => {
  const { repository, storage } = createSubject();
  const { getItem } = storage;
  jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    const text = await getItem(key);
    if (key.startsWith('bayn/a/')) await new Promise((resolve) => setTimeout(resolve, 20));
    return text;
  });
  await Promise.all([
    repository.load(intentionCollection, MONTH),
    repository.replaceData(content, patch),
  ]);
  expect(await repository.load(intentionCollection, MONTH)).toEqual([imported]);
});

it('publishes every loaded value in one snapshot', async () => {
  const { repository } = createSubject();
  await Promise.all([
    repository.load(settingsDocument),
    repository.load(intentionCollection, MONTH),
  ]);
  const snapshots: unknown[] = [];
  repository.subscribe(() => snapshots.push(repository.getSnapshot().values));
  await repository.replaceData(content, patch);
  expect(snapshots).toEqual([
    { 'settings/all': settingsDocument.defaultValue, [`intentions/${MONTH}`]: [imported] },
  ]);
});

it('does not switch, and keeps the change, while a write is failing', async () => {
  jest.useFakeTimers();
  const { repository, storage } = createSubject();
  storage.failingWriteKey = 'bayn/a/';
  await saveRecord(repository, intentionCollection, added);
  await expect(repository.replaceData(content, patch)).rejects.toThrow('could not write');
  expect(await repository.load(intentionCollection, MONTH)).toEqual([original, added]);
});

it('does not retry a failed write after an erase', async () => {
  jest.useFakeTimers();
  const { repository, storage, entries } = createSubject();
  await repository.load(intentionCollection, MONTH);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await saveRecord(repository, intentionCollection, added);
  await repository.eraseAll();
  await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  expect([...entries.keys()]).toEqual(['bayn/metadata']);
});

it('keeps both slots reachable when the metadata is corrupt', async () => {
  const { repository, storage, entries } = createSubject();
  await repository.replaceData(content, patch);
  entries.set('bayn/metadata', '{"schem');
  const restartedRepository = createRepository(storage);
  await restartedRepository.restorePreviousData(patch);
  expect(await restartedRepository.load(intentionCollection, MONTH)).toEqual([imported]);
});
