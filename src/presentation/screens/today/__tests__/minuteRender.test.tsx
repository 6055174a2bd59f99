import { act, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import * as formatterHooks from '../../../hooks/useFormatters';

it('re-renders only the countdown when a minute passes', async () => {
  const { services, setNow } = await renderApp({ now: '2027-01-10T15:29:00Z' });
  // Scheduling the reminders is the last work of start-up that causes a render.
  await waitFor(async () => expect(await services.scheduler.listPending()).not.toEqual([]));
  await act(() => services.repository.flush());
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
