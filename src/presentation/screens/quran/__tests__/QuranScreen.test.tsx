import { screen } from '@testing-library/react-native';

import { enterText, press, renderApp } from '../../../../../test/renderApp';

it('shows the progress of a surah, and clears it for a new reading', async () => {
  await renderApp({ path: 'quran/1' });
  await press('Mark read to here, 1:3');
  await press('Back');
  await press('Quran', 'tab');
  expect(await screen.findByText('3 of 7 read')).toBeOnTheScreen();

  await press('New reading');
  await press('Start again');
  expect(await screen.findByText('Begin reading')).toBeOnTheScreen();
  expect(screen.queryByText('3 of 7 read')).toBeNull();
});

it('opens a juz at its first ayah', async () => {
  await renderApp({ path: 'quran' });
  await press('Juz', 'radio');
  await press(/Begins at Al-Baqarah 2:142/);
  expect(await screen.findByText('2:142')).toBeOnTheScreen();
});

it('opens a search result at its ayah', async () => {
  await renderApp({ path: 'quran' });
  await enterText('Search the Quran', 'light upon light');
  await press(/^An-Nur 24:35/);
  expect(await screen.findByText('24:35')).toBeOnTheScreen();
});

it('says how many ayahs a surah has for a reference beyond it', async () => {
  await renderApp({ path: 'quran' });
  await enterText('Search the Quran', '2:300');
  expect(await screen.findByText('Al-Baqarah has 286 ayahs.')).toBeOnTheScreen();
});

it('offers a translation for an English search without one', async () => {
  await renderApp({ path: 'quran', settings: { translationId: 'none' } });
  await enterText('Search the Quran', 'light upon light');
  await press('Choose a translation');
  await press(/^Talal Itani/, 'radio');
  await press('Close');
  expect(await screen.findByText('An-Nur 24:35')).toBeOnTheScreen();
});

it('names the surahs in Arabic in the Arabic interface', async () => {
  await renderApp({ path: 'quran', settings: { language: 'ar' } });
  expect(await screen.findByText('البقرة')).toBeOnTheScreen();
  expect(screen.queryByText('Al-Baqarah')).toBeNull();
});

it('changes the translation from Settings', async () => {
  await renderApp({ path: 'settings' });
  await press('Quran translation, Marmaduke Pickthall');
  await press(/^Abdullah Yusuf Ali/, 'radio');
  await press('Close');
  expect(
    screen.getByRole('button', { name: 'Quran translation, Abdullah Yusuf Ali' }),
  ).toBeOnTheScreen();
});

it('lists a surah with its meaning, ayah count and Arabic name', async () => {
  await renderApp({ path: 'quran' });
  expect(await screen.findByRole('button', { name: /The Cow/ })).toHaveTextContent(
    '2Al-BaqarahThe Cow · 286 ayahsالبقرة',
  );
});
