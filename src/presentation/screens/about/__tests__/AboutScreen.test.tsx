import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { version } from '../../../../../package.json';
import { press, renderApp } from '../../../../../test/renderApp';

test('Settings shows the version and opens the credits', async () => {
  await renderApp({ path: 'settings' });
  await press(`About Bayn, Version ${version}`);
  expect(await screen.findByText('Translation by Talal Itani, ClearQuran.com')).toBeOnTheScreen();
});

test.each(['World Magnetic Model 2025', 'Unicode CLDR'])('credits %s', async (name) => {
  await renderApp({ path: 'about' });
  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('shows the notice of Tanzil', async () => {
  await renderApp({ path: 'about' });
  await press(/^Tanzil’s notice/);
  expect(await screen.findByText(/CHANGING IT IS NOT ALLOWED/)).toBeOnTheScreen();
});

test('links to tanzil.net', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp({ path: 'about' });
  await press(/^Tanzil Project/);
  expect(openUrl).toHaveBeenCalledWith('https://tanzil.net');
});

test('shows the address if no browser opens', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity handles the URL'));
  await renderApp({ path: 'about' });
  await press(/^Tanzil Project/);
  expect(await screen.findByText(/The address is https:\/\/tanzil\.net/)).toBeOnTheScreen();
});
