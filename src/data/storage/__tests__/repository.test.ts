import * as fc from 'fast-check';
import { z } from 'zod';

import { createFakeStorage } from '../../../../dev/fakes/createFakeStorage';
import { settingsDocument } from '../../collections/settings';
import { createRepository } from '../createRepository';
import { WRITE_RETRY_DELAY_MS } from '../createWriteQueue';
import { defineRecords } from '../defineCollection';
import { deleteRecord, loadRecords, replaceRecord, saveRecord } from '../records';

const notes = defineRecords({
  name: 'notes',
  schema: z.object({ id: z.string(), date: z.iso.date(), text: z.string() }),
  partitioning: 'month',
  getDate: (note) => note.date,
});
const JANUARY_KEY = 'bayn/a/notes/2027-01';
const FEBRUARY_KEY = 'bayn/a/notes/2027-02';

function createNote(id, date = '2027-01-10', text = 'text') {
  return { id, date, text };
}

function createFixture(initialEntries = {}, migrations?) {
  const entries = new Map(Object.entries(initialEntries));
  const storage = createFakeStorage(entries);
  return {
    entries,
    storage,
    repository: createRepository(storage, migrations),
    readStored: (key) => JSON.parse(entries.get(key) ?? 'null'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  it('returns only the records inside the range', async () => {
    const { repository } = createFixture({
      [JANUARY_KEY]: JSON.stringify([createNote('1', '2027-01-30'), createNote('2', '2027-01-31')]),
      [FEBRUARY_KEY]: JSON.stringify([createNote('3', '2027-02-01')]),
    });
    const records = await loadRecords(repository, notes, {
      start: '2027-01-31',
      end: '2027-02-01',
    });
    expect(records.map(({ id }) => id)).toEqual(['2', '3']);
  });

  it('reads the slot that the metadata names', async () => {
    const { repository } = createFixture({
      'bayn/metadata': '{"schemaVersion":1,"activeSlot":"b"}',
      [JANUARY_KEY]: JSON.stringify([createNote('inactive')]),
      'bayn/b/notes/2027-01': JSON.stringify([createNote('active')]),
    });
    expect(await repository.load(notes, '2027-01')).toEqual([createNote('active')]);
  });

  it('uses the slot that has data when the metadata is corrupt', async () => {
    const { repository } = createFixture({
      'bayn/metadata': '{"schem',
      'bayn/b/notes/2027-01': JSON.stringify([createNote('1')]),
    });
    expect(await repository.load(notes, '2027-01')).toEqual([createNote('1')]);
  });

  it('lists a partition whose first write has not finished', async () => {
    const { repository, storage } = createFixture({ [FEBRUARY_KEY]: '[]' });
    await repository.load(notes, '2027-01');
    storage.failingWriteKey = 'notes';
    await saveRecord(repository, notes, createNote('1'));
    expect(await repository.listPartitions(notes)).toEqual(['2027-01', '2027-02']);
  });
});

describe('corrupt values', () => {
  it('returns the default and reports an issue for corrupt JSON', async () => {
    const { repository } = createFixture({ [JANUARY_KEY]: '[{"id":' });
    expect(await repository.load(notes, '2027-01')).toEqual([]);
    expect(repository.getSnapshot().issues).toEqual({ 'notes/2027-01': 'CORRUPT' });
  });

  it('keeps the valid records beside an invalid one', async () => {
    const { repository } = createFixture({
      [JANUARY_KEY]: JSON.stringify([createNote('1'), { id: 2 }, createNote('3')]),
    });
    expect(await repository.load(notes, '2027-01')).toEqual([createNote('1'), createNote('3')]);
  });

  it('keeps the valid fields of a document beside an invalid one', async () => {
    const { repository } = createFixture({
      'bayn/a/settings/all': JSON.stringify({ asr: 'HANAFI', hijriAdjust: 9 }),
    });
    expect(await repository.load(settingsDocument)).toMatchObject({
      asr: 'HANAFI',
      hijriAdjust: 0,
    });
  });

  it('copies a corrupt value to a new recovery key before overwriting it', async () => {
    const { repository, entries } = createFixture({
      [JANUARY_KEY]: '[{"id":',
      'bayn/recovery/notes/2027-01/1': 'earlier copy',
    });
    await saveRecord(repository, notes, createNote('1'));
    await repository.flush();
    expect(entries.get('bayn/recovery/notes/2027-01/1')).toBe('earlier copy');
    expect(entries.get('bayn/recovery/notes/2027-01/2')).toBe('[{"id":');
  });

  it('does not overwrite a corrupt value while its recovery copy fails', async () => {
    const { repository, storage, entries } = createFixture({ [JANUARY_KEY]: '[{"id":' });
    storage.failingWriteKey = 'recovery';
    await saveRecord(repository, notes, createNote('1'));
    await expect(repository.flush()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect(entries.get(JANUARY_KEY)).toBe('[{"id":');
  });
});

describe('failed reads', () => {
  it('shows the default and reports an issue', async () => {
    const { repository, storage } = createFixture();
    storage.failingReadKey = 'notes';
    await expect(repository.load(notes, '2027-01')).rejects.toMatchObject({ code: 'READ_FAILED' });
    expect(repository.getSnapshot()).toEqual({
      values: { 'notes/2027-01': [] },
      issues: { 'notes/2027-01': 'READ_FAILED' },
    });
  });

  it('rejects a save while the read still fails', async () => {
    const { repository, storage, readStored } = createFixture({
      [JANUARY_KEY]: JSON.stringify([createNote('1')]),
    });
    storage.failingReadKey = 'notes';
    await expect(saveRecord(repository, notes, createNote('2'))).rejects.toThrow('notes/2027-01');
    expect(readStored(JANUARY_KEY)).toEqual([createNote('1')]);
  });

  it('keeps the stored records when a save follows a failed read', async () => {
    const { repository, storage, readStored } = createFixture({
      [JANUARY_KEY]: JSON.stringify([createNote('1')]),
    });
    storage.failingReadKey = 'notes';
    await expect(repository.load(notes, '2027-01')).rejects.toThrow();
    storage.failingReadKey = undefined;
    await saveRecord(repository, notes, createNote('2'));
    await repository.flush();
    expect(readStored(JANUARY_KEY)).toEqual([createNote('1'), createNote('2')]);
  });
});

describe('writing', () => {
  it('updates a loaded partition synchronously', async () => {
    const { repository } = createFixture();
    await repository.load(notes, '2027-01');
    void saveRecord(repository, notes, createNote('1'));
    expect(repository.getSnapshot().values['notes/2027-01']).toEqual([createNote('1')]);
  });

  it('keeps every concurrent update of a partition that is not loaded', async () => {
    const { repository, readStored } = createFixture();
    const records = ['1', '2', '3'].map((id) => createNote(id));
    await Promise.all(records.map((record) => saveRecord(repository, notes, record)));
    await repository.flush();
    expect(readStored(JANUARY_KEY)).toEqual(records);
  });

  it('writes only the newest of the values that wait for a running write', async () => {
    const { repository, storage } = createFixture();
    await repository.load(notes, '2027-01');
    const setItem = jest.spyOn(storage, 'setItem');
    ['1', '2', '3', '4'].forEach((id) => saveRecord(repository, notes, createNote(id)));
    await repository.flush();
    expect(setItem.mock.calls.map(([, text]) => JSON.parse(text).length)).toEqual([1, 4]);
  });

  it('keeps a change in memory and reports an issue when its write fails', async () => {
    const { repository, storage } = createFixture();
    storage.failingWriteKey = 'notes';
    await saveRecord(repository, notes, createNote('1'));
    await expect(repository.flush()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
    expect(repository.getSnapshot()).toEqual({
      values: { 'notes/2027-01': [createNote('1')] },
      issues: { 'notes/2027-01': 'WRITE_FAILED' },
    });
  });

  it('retries a failed write', async () => {
    const { repository, storage, readStored } = createFixture();
    storage.failingWriteKey = 'notes';
    await saveRecord(repository, notes, createNote('1'));
    await jest.advanceTimersByTimeAsync(0);
    storage.failingWriteKey = undefined;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(readStored(JANUARY_KEY)).toEqual([createNote('1')]);
    expect(repository.getSnapshot().issues).toEqual({});
  });

  it('rejects a value over 1 MB, counted in bytes', async () => {
    const { repository } = createFixture();
    const note = createNote('1', '2027-01-10', 'ب'.repeat(500_001));
    await expect(saveRecord(repository, notes, note)).rejects.toMatchObject({
      code: 'VALUE_TOO_LARGE',
    });
    expect(await repository.load(notes, '2027-01')).toEqual([]);
  });

  it('rejects a record that the next read would drop', async () => {
    const { repository } = createFixture();
    await expect(saveRecord(repository, notes, createNote('1', '2027-02-30'))).rejects.toThrow();
  });

  it('removes the key of a partition that becomes empty', async () => {
    const { repository, entries } = createFixture({
      [JANUARY_KEY]: JSON.stringify([createNote('1')]),
    });
    await deleteRecord(repository, notes, createNote('1'));
    await repository.flush();
    expect(entries.has(JANUARY_KEY)).toBe(false);
  });

  it('reads back any saved text after a restart', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.string({ unit: 'binary' })), async (texts) => {
        const { repository, storage } = createFixture();
        const records = texts.map((text, index) => createNote(String(index), '2027-01-10', text));
        await Promise.all(records.map((record) => saveRecord(repository, notes, record)));
        await repository.flush();
        expect(await createRepository(storage).load(notes, '2027-01')).toEqual(records);
      }),
      { seed: 1 },
    ));
});

describe('moving between partitions', () => {
  const januaryNote = createNote('1', '2027-01-31');
  const februaryNote = createNote('1', '2027-02-01');

  it('leaves the record only in the destination', async () => {
    const { repository, readStored } = createFixture({
      [JANUARY_KEY]: JSON.stringify([januaryNote]),
    });
    await replaceRecord(repository, notes, januaryNote, februaryNote);
    await repository.flush();
    expect([readStored(JANUARY_KEY), readStored(FEBRUARY_KEY)]).toEqual([null, [februaryNote]]);
  });

  it('leaves the record only in the source when the destination write fails', async () => {
    const { repository, storage } = createFixture({ [JANUARY_KEY]: JSON.stringify([januaryNote]) });
    storage.failingWriteKey = '2027-02';
    await expect(replaceRecord(repository, notes, januaryNote, februaryNote)).rejects.toThrow();
    const range = { start: '2027-01-01', end: '2027-02-28' };
    expect(await loadRecords(repository, notes, range)).toEqual([januaryNote]);
  });
});

describe('schema versions', () => {
  it('never writes to data of a newer version', async () => {
    const initialEntries = { 'bayn/metadata': '{"schemaVersion":2}', [JANUARY_KEY]: '{"new":1}' };
    const { repository, entries } = createFixture(initialEntries, []);
    await expect(saveRecord(repository, notes, createNote('1'))).rejects.toMatchObject({
      code: 'NEWER_VERSION',
    });
    expect(Object.fromEntries(entries)).toEqual(initialEntries);
  });

  it('runs only the outstanding migrations and records the version', async () => {
    const migrations = [jest.fn(), jest.fn()];
    const { repository, readStored } = createFixture(
      { 'bayn/metadata': '{"schemaVersion":2,"activeSlot":"a"}' },
      migrations,
    );
    await repository.load(notes, '2027-01');
    expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
    expect(readStored('bayn/metadata').schemaVersion).toBe(3);
  });
});
