import { fireEvent, screen } from '@testing-library/react-native';

import { createSeededStorage } from '../../../../test/createTestServices';
import { press, renderApp } from '../../../../test/renderApp';

const READ_FAILED_PATTERN = /couldn’t be read/;

function createUnreadableStorage() {
  return Object.assign(createSeededStorage(), { failingReadKey: 'intentions' });
}

it('closes when its message is tapped', async () => {
  await renderApp();
  await press(/^Isha/, 'checkbox');
  await fireEvent.press(await screen.findByText(/^Isha .*18:09/));
  expect(screen.queryByText(/^Isha .*18:09/)).not.toBeOnTheScreen();
});

it('does not repeat the notice of a failed read on Today', async () => {
  await renderApp({ storage: createUnreadableStorage() });
  expect(await screen.findAllByText(READ_FAILED_PATTERN)).toHaveLength(1);
});

it('reports a failed read on a screen that has no notice', async () => {
  await renderApp({ path: 'more', storage: createUnreadableStorage() });
  expect(await screen.findByText(READ_FAILED_PATTERN)).toBeOnTheScreen();
});
