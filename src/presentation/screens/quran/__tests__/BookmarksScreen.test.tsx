import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '../../../../../test/renderApp';
import { bookmarkCollection } from '../../../../data/collections/quran';

function renderBookmark(path = 'bookmarks') {
  return renderApp({
    path,
    seed: ({ addRecords, createId }) =>
      addRecords(bookmarkCollection, [
        {
          id: createId(),
          surah: 112,
          ayah: 1,
          note: 'Memorise',
          createdAt: '2027-01-10T12:00:00.000Z',
        },
      ]),
  });
}

it('leads from the empty list to the surahs', async () => {
  await renderApp({ path: 'bookmarks' });
  await press('Browse the surahs');
  expect(await screen.findByText('Al-Baqarah')).toBeOnTheScreen();
});

it('saves an edited note', async () => {
  const { restartApp } = await renderBookmark();
  await press('Edit note, 112:1');
  await enterText('Note', 'Teach this');
  await press('Save');
  await restartApp({ path: 'bookmarks' });
  expect(await screen.findByText('Teach this')).toBeOnTheScreen();
});

it('refuses a note over 500 characters and keeps its text', async () => {
  const note = 'a'.repeat(501);
  await renderBookmark();
  await press('Edit note, 112:1');
  await enterText('Note', note);
  await press('Save');
  expect(await screen.findByText('Keep the note to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
});

it('restores a deleted bookmark with its note on undo', async () => {
  await renderBookmark();
  await press('Remove bookmark 112:1');
  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
  await press('Undo');
  expect(await screen.findByText('Memorise')).toBeOnTheScreen();
});

it('offers undo for a bookmark removed in the reader', async () => {
  const { services } = await renderBookmark('quran/112');
  await press('Bookmark 112:1', 'checkbox');
  await press('Undo');
  expect(await services.repository.load(bookmarkCollection)).toMatchObject([{ note: 'Memorise' }]);
});

it('shows an excerpt of the ayah', async () => {
  await renderBookmark();
  expect(await screen.findByText('Say: He is Allah, the One!')).toBeOnTheScreen();
});

it('restores a cleared note on undo', async () => {
  await renderBookmark();
  await press('Edit note, 112:1');
  await enterText('Note', '');
  await press('Save');
  await press('Undo');
  expect(await screen.findByText('Memorise')).toBeOnTheScreen();
});
