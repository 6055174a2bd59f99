import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import * as formatterHooks from '../../../hooks/useFormatters';

it('re-renders only the countdown when a minute passes', async () => {
  const { setNow } = await renderApp({ now: '2027-01-10T15:29:00Z' });
  await screen.findByText('Your day');
  // Every component with translated text calls this hook, so its callers are what rendered.
  const { useFormatters } = formatterHooks;
  const componentNames = [];
  jest.spyOn(formatterHooks, 'useFormatters').mockImplementation(() => {
    componentNames.push(/at ([A-Z]\w+) \(.*\.tsx/.exec(new Error().stack)[1]);
    return useFormatters();
  });

  await setNow('2027-01-10T15:30:00Z');

  expect(componentNames).toEqual(['Countdown', 'DurationNumerals']);
});
