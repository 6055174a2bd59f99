import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import { press } from '../../../../test/renderApp';
import { AppProviders } from '../../AppProviders';
import { Text } from '../Text';

it('renders the content again on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFailing = true;
  function FailingContent() {
    if (isFailing) throw new Error('simulated render failure');
    return <Text>Recovered</Text>;
  }
  await render(
    <AppProviders services={createTestServices()}>
      <FailingContent />
    </AppProviders>,
  );
  await screen.findByText('Something went wrong');

  isFailing = false;
  await press('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
