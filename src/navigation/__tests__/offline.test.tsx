import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { createSampleEntries } from '../../../dev/samples/createSampleEntries';
import { DEFAULT_NOW } from '../../../test/createTestServices';
import { OFFLINE_STEPS } from '../../../test/offlineSteps';
import { enterText, press, renderApp } from '../../../test/renderApp';

it('acceptance check 11: every tab and More screen works with the network off', async () => {
  const connect = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, { fetch: connect, XMLHttpRequest: connect, WebSocket: connect });
  const entries = createSampleEntries('week', { now: DEFAULT_NOW });
  const { services } = await renderApp({ storage: createFakeStorage(entries) });

  for (const step of OFFLINE_STEPS) {
    if ('press' in step) await press(step.press, step.role);
    else if ('field' in step) await enterText(step.field, step.enter);
    else expect((await screen.findAllByText(step.expectText))[0]).toBeOnTheScreen();
  }
  expect(connect).not.toHaveBeenCalled();
  expect(services.repository.getSnapshot().issues).toEqual({});
});
