import { createTestServices } from '../../../../test/createTestServices';
import { journalEntryCollection } from '../../../data/collections/journal';
import { createJournalAutosave } from '../createJournalAutosave';

const VALUES = { date: '2027-01-11', prompt: '', text: 'First line' };

function createAutosave() {
  const services = createTestServices();
  const autosave = createJournalAutosave(services, undefined, jest.fn());
  return {
    services,
    autosave,
    saveValues(changes: Partial<typeof VALUES>) {
      autosave.schedule({ ...VALUES, ...changes });
      return autosave.flush();
    },
    listDays: () => services.repository.listPartitions(journalEntryCollection),
  };
}

afterEach(() => jest.useRealTimers());

it('stores text within one second while typing continues', async () => {
  jest.useFakeTimers();
  const { services, autosave } = createAutosave();
  for (let length = 1; length <= 30; length += 1) {
    autosave.schedule({ ...VALUES, text: 'a'.repeat(length) });
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(services.storage.entries.get('bayn/a/journalEntries/2027-01-11')).toMatch(/"a{20,}"/);
});

it('does not store an entry with only a bundled prompt and spaces', async () => {
  const { saveValues, listDays } = createAutosave();
  await saveValues({ prompt: 'How is your heart today?', text: ' \n' });
  expect(await listDays()).toEqual([]);
});

it('stores an entry with only a custom prompt', async () => {
  const { storedEntry } = await createAutosave().saveValues({ prompt: 'Why?', text: '' });
  expect(storedEntry?.prompt).toBe('Why?');
});

it('stores 50,000 characters outside the Basic Multilingual Plane', async () => {
  const text = '🌙'.repeat(50_000);
  expect((await createAutosave().saveValues({ text })).storedEntry?.text).toBe(text);
});

it('keeps the stored text when the new text has 50,001 characters', async () => {
  const { saveValues } = createAutosave();
  await saveValues({});
  expect((await saveValues({ text: 'a'.repeat(50_001) })).storedEntry?.text).toBe('First line');
});

it('stores the text while the prompt is over its limit', async () => {
  const { storedEntry } = await createAutosave().saveValues({ prompt: 'a'.repeat(201) });
  expect(storedEntry?.text).toBe('First line');
});

it('leaves one copy after overlapping changes of date', async () => {
  const { saveValues, listDays } = createAutosave();
  await saveValues({});
  const firstMove = saveValues({ date: '2027-01-09' });
  await Promise.resolve();
  await Promise.all([firstMove, saveValues({ date: '2026-12-31' })]);
  expect(await listDays()).toEqual(['2026-12-31']);
});

it('reports a failed save, and repeats it on the next flush', async () => {
  const { services, autosave, saveValues } = createAutosave();
  services.storage.failingReadKey = 'journalEntries';
  expect((await saveValues({})).failure).toBe('actionFailed');
  services.storage.failingReadKey = undefined;
  expect(await autosave.flush()).toEqual({
    storedEntry: expect.objectContaining({ text: 'First line' }),
  });
});
