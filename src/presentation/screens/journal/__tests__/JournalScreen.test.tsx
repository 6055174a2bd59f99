import { screen, waitFor } from '@testing-library/react-native';

import { createFakeStorage } from '../../../../../dev/fakes/createFakeStorage';
import { enterText, pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import { journalEntryCollection } from '../../../../data/collections/journal';
import { ENTRY_PATH, renderJournal } from './renderJournal';

const TEXT_LABEL = 'Your reflection';

it('lists entries under their months, newest first', async () => {
  await renderJournal('journal');
  await screen.findByText('A quiet walk');
  expect(screen.getAllByText(/^\w+ 202\d$/).map((heading) => heading.children[0])).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

it('lists past intentions', async () => {
  await renderJournal('journal');
  await press('Intentions', 'radio');
  expect(await screen.findByText('Listen')).toBeOnTheScreen();
});

it('shows only the entries that match the search', async () => {
  await renderJournal('journal');
  await screen.findByText('A quiet walk');
  await enterText('Search your journal', 'SOUP');
  await waitFor(() => expect(screen.queryByText('A quiet walk')).toBeNull());
  expect(screen.getByText('Soup from next door')).toBeOnTheScreen();
});

it('goes to an earlier date', async () => {
  await renderJournal('journal');
  await screen.findByText('A quiet walk');
  await press('Go to a date');
  await pickDateTime('2026-12-31');
  await waitFor(() => expect(screen.queryByText('A quiet walk')).toBeNull());
  expect(screen.getByText('Soup from next door')).toBeOnTheScreen();
});

it('lists a new entry with its custom prompt', async () => {
  await renderApp({ path: 'journal' });
  await press('Write your first entry');
  await press('Add a prompt');
  await press('Write my own');
  await enterText('Your prompt', 'What did I read?');
  await enterText(TEXT_LABEL, 'Surah Maryam');
  await press('Back');
  expect(
    await screen.findByRole('button', { name: /What did I read\?.*Surah Maryam/ }),
  ).toBeOnTheScreen();
});

it('keeps an entry after a reload in the middle of typing', async () => {
  const { restartApp, services } = await renderApp({ path: 'journal/entry' });
  await enterText(TEXT_LABEL, 'Half a sent');
  await screen.findByText('Saved on this phone');
  // A crash runs no unmount effect, so later writes must not reach the restarted app.
  const { entries } = services.storage;
  const storage = createFakeStorage(
    new Map([...entries.keys()].map((key) => [key, entries.get(key)!])),
  );
  await restartApp({ path: 'journal', storage });
  expect(await screen.findByText('Half a sent')).toBeOnTheScreen();
});

it('saves at once when the app goes to the background', async () => {
  const { services, setAppState } = await renderJournal('journal/entry');
  await enterText(TEXT_LABEL, 'Last words');
  await setAppState('background');
  expect(services.storage.entries.get('bayn/a/journalEntries/2027-01-11')).toContain('Last words');
});

it('does not save an untouched entry', async () => {
  const { services } = await renderApp({ path: 'journal' });
  await press(/^A question for today/);
  await screen.findByText('Saves as you write');
  await press('Back');
  await screen.findByText('Write your first entry');
  expect(await services.repository.listPartitions(journalEntryCollection)).toEqual([]);
});

it('does not rewrite an entry that was only read', async () => {
  const { services } = await renderJournal(ENTRY_PATH);
  await screen.findByDisplayValue('A quiet walk');
  await screen.unmount();
  expect(await services.repository.read(journalEntryCollection, '2027-01-10')).toMatchObject([
    { updatedAt: '2027-01-10T20:00:00.000Z' },
  ]);
});

it('moves an entry to another date', async () => {
  await renderJournal('journal');
  await press(/A quiet walk/);
  await press('Change date');
  await pickDateTime('2026-10-02');
  await press('Back');
  await screen.findByText('October 2026');
  await waitFor(() => expect(screen.queryByText('January 2027')).toBeNull());
});

it('keeps a paste of 50,001 characters whole, explains the limit and asks before leaving', async () => {
  await renderJournal(ENTRY_PATH);
  const text = 'a'.repeat(50_001);
  await enterText(TEXT_LABEL, text);
  await screen.findByText(/holds up to 50,000 characters/);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText(TEXT_LABEL).props.value).toHaveLength(50_001);
});

it('restores a deleted entry with its latest text', async () => {
  await renderJournal('journal');
  await press(/A quiet walk/);
  await enterText(TEXT_LABEL, 'A long walk');
  await press('Delete entry');
  await screen.findByText('Entry deleted.');
  expect(screen.queryByText(/walk/)).toBeNull();
  await press('Undo');
  expect(await screen.findByText('A long walk')).toBeOnTheScreen();
});

it('offers undo after all text of an entry is erased', async () => {
  await renderJournal('journal');
  await press(/A quiet walk/);
  await enterText(TEXT_LABEL, '');
  await press('Back');
  await press('Undo');
  expect(await screen.findByText('A quiet walk')).toBeOnTheScreen();
});

it('explains a link to an entry that does not exist', async () => {
  await renderJournal('journal/entry/2027-01-10/unknown');
  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});

it.each(['2027-02-30', '2030-01-01', '0001-01-01'])(
  'starts today for a link to %s',
  async (date) => {
    await renderJournal(`journal/entry/${date}?promptId=constructor`);
    expect(await screen.findByText('11 January 2027')).toBeOnTheScreen();
  },
);

it('restores a custom prompt that was replaced on undo', async () => {
  await renderApp({ path: 'journal/entry' });
  await press('Add a prompt');
  await press('Write my own');
  await enterText('Your prompt', 'What did I read?');
  await press('Change prompt');
  await press('No prompt');
  await press('Undo');
  expect(await screen.findByDisplayValue('What did I read?')).toBeOnTheScreen();
});
