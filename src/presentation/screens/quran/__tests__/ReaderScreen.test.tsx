import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { enterText, press, renderApp } from '../../../../../test/renderApp';
import { quranProgressDocument } from '../../../../data/collections/quran';
import { loadSurah } from '../../../../data/content/loadSurah';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const BASMALA = loadSurah(1, 'none').ayahs[0]!.arabic;

it('acceptance check 7: a bookmark and the read mark at 2:255 survive a restart', async () => {
  const { restartApp } = await renderApp({ path: 'quran/2/255' });
  await press('Bookmark 2:255', 'checkbox');
  await press('Mark read to here, 2:255');

  await restartApp({ path: 'quran' });
  await press('Bookmarks');
  expect(await screen.findByRole('button', { name: /^Al-Baqarah 2:255/ })).toBeOnTheScreen();
  await press('Back');
  await press(/^Continue reading/);
  expect(await screen.findByRole('button', { name: 'Read to here, 2:255' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Bookmark 2:255' })).toBeChecked();
});

it('restores the previous progress on undo', async () => {
  const { services } = await renderApp({ path: 'quran/18' });
  await press('Mark read to here, 18:2');
  await press('Mark read to here, 18:4');
  await press('Undo');
  expect(await services.repository.load(quranProgressDocument)).toMatchObject({
    lastSurah: 18,
    lastAyah: 2,
    ayahsRead: 2,
  });
});

it('leaves the saved position when browsing to the next surah', async () => {
  const { services } = await renderApp({ path: 'quran/112' });
  await press('Mark read to here, 112:2');
  await press('Next surah, Al-Falaq');
  expect(await screen.findByText('113:1')).toBeOnTheScreen();
  expect(await services.repository.load(quranProgressDocument)).toMatchObject({ lastSurah: 112 });
});

it.each([
  [1, 1],
  [2, 1],
  [9, 0],
])('shows the basmala in surah %i %i times', async (surah, expectedCount) => {
  await renderApp({ path: `quran/${surah}` });
  await screen.findByText(`${surah}:1`);
  expect(screen.queryAllByText(BASMALA)).toHaveLength(expectedCount);
});

it.each([
  ['quran/2/142', 'Juz 2'],
  ['quran/32/15', 'Sajdah'],
])('shows a marker at %s', async (path, expectedMarker) => {
  await renderApp({ path });
  expect(await screen.findByText(expectedMarker)).toBeOnTheScreen();
});

it('goes to an ayah typed in Arabic-Indic digits', async () => {
  await renderApp({ path: 'quran/2' });
  await press('Go to ayah');
  await enterText(/^Ayah number/, '٢٠٠');
  await press('Go');
  expect(await screen.findByText('2:200')).toBeOnTheScreen();
});

it('refuses an ayah number beyond the surah', async () => {
  await renderApp({ path: 'quran/112' });
  await press('Go to ayah');
  await enterText(/^Ayah number/, '5');
  await press('Go');
  expect(await screen.findByText('Enter the number of an ayah in this surah.')).toBeOnTheScreen();
});

it('shows Urdu right to left', async () => {
  await renderApp({ path: 'quran/114' });
  await press('Text and translation');
  await press(/^Ahmed Raza Khan/, 'radio');
  await press('Close');
  expect(await screen.findByText('جن اور آدمی')).toHaveStyle({ writingDirection: 'rtl' });
});

it('keeps the text size after a restart', async () => {
  const { restartApp } = await renderApp({ path: 'quran/1' });
  await press('Text and translation');
  await press('Increase Text size');
  await restartApp({ path: 'quran/1' });
  expect(await screen.findByText(BASMALA)).toHaveStyle({ fontSize: 31 });
});

it('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();
  await renderApp({ path: 'quran/112' });
  expect(useKeepAwake).toHaveBeenCalled();
});

it.each(['quran/115', 'quran/2/287', 'quran/abc'])('explains the invalid link %s', async (path) => {
  await renderApp({ path });
  expect(screen.getByText('This link doesn’t lead to an ayah of the Quran.')).toBeOnTheScreen();
});

it('goes to the previous surah', async () => {
  await renderApp({ path: 'quran/113' });
  await press('Previous surah, Al-Ikhlas');
  expect(await screen.findByText('112:1')).toBeOnTheScreen();
});
