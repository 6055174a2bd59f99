import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, renderApp } from '../../../../../test/renderApp';

it('opens from Settings and describes only the current platform', async () => {
  await renderApp({ path: 'settings' });
  await press(/^Privacy/);
  expect(await screen.findByText('Approximate location')).toBeOnTheScreen();
  expect(screen.queryByText(/iCloud/) !== null).toBe(Platform.OS === 'ios');
  expect(screen.queryByText('Alarms and audio') !== null).toBe(Platform.OS === 'android');
});

it('leads to export and erase', async () => {
  await renderApp({ path: 'privacy' });
  await press('Export or erase your data');
  expect(await screen.findByRole('button', { name: 'Export a backup' })).toBeOnTheScreen();
});
