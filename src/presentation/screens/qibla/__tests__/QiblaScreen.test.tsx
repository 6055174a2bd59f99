import { act, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_LOCATIONS } from '../../../../../dev/samples/sampleLocations';
import type { TestOptions } from '../../../../../test/createTestServices';
import { press, renderApp } from '../../../../../test/renderApp';
import * as compassFace from '../CompassFace';

async function renderCompass(options: TestOptions = {}) {
  const { services } = await renderApp({ path: 'qibla', ...options });
  await waitFor(() => expect(services.headingSensor.isRunning()).toBe(true));
  return {
    services,
    async applyHeadings(headings: number[]) {
      for (const headingDegrees of headings) {
        await act(() => services.headingSensor.setPose({ headingDegrees }));
      }
    },
  };
}

it('acceptance check 3: the bearing from London is 119°', async () => {
  await renderApp({ settings: { latitude: 51.5074, longitude: -0.1278 } });
  await press('Qibla');
  expect(await screen.findByText('119°')).toBeOnTheScreen();
  expect(screen.getByText(/4,794\skm to the Kaaba/)).toBeOnTheScreen();
});

it('is aligned in New York at a magnetic heading of 71°', async () => {
  await renderCompass({ settings: SAMPLE_LOCATIONS.newYork, parameters: { heading: '71' } });
  expect(screen.getByText('You are facing the Qibla')).toBeOnTheScreen();
});

it.each([
  ['60', 'Turn to your right'],
  ['200', 'Turn to your left'],
])('at a heading of %s° shows "%s"', async (heading, expected) => {
  await renderCompass({ parameters: { heading } });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('pulses once while the heading oscillates around the Qibla', async () => {
  const { services, applyHeadings } = await renderCompass();
  await applyHeadings([118, 128, 118, 108, 118]);
  expect(services.hapticFeedback.pulses).toEqual(['success']);
});

it('does not re-render while the guidance is unchanged', async () => {
  const renderFace = jest.spyOn(compassFace, 'CompassFace');
  const { applyHeadings } = await renderCompass();
  const renderCount = renderFace.mock.calls.length;
  await applyHeadings([20, 40, 60]);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderFace).toHaveBeenCalledTimes(renderCount);
});

it('stops the sensors while another screen has focus, and restarts them', async () => {
  const { services } = await renderCompass();
  await press('Change location');
  expect(services.headingSensor.isRunning()).toBe(false);
  await press('Back');
  await waitFor(() => expect(services.headingSensor.isRunning()).toBe(true));
});

it('shows the calibration hint in an implausible field', async () => {
  await renderCompass({ parameters: { fieldStrength: '120' } });
  expect(screen.getByText('The compass may be off')).toBeOnTheScreen();
});

it.each(['unavailable', 'silent'])(
  'shows only the bearing if the sensor is %s',
  async (heading) => {
    await renderApp({ path: 'qibla', parameters: { heading } });
    expect(await screen.findByText('No compass on this device')).toBeOnTheScreen();
    expect(screen.getByText('119°')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  },
);

it('asks for a location if none is set', async () => {
  await renderApp({ path: 'qibla', settings: { latitude: null, longitude: null } });
  expect(screen.getByRole('button', { name: 'Set location' })).toBeOnTheScreen();
});

it('shows no bearing at the Kaaba', async () => {
  await renderApp({ path: 'qibla', settings: { latitude: 21.4225, longitude: 39.8262 } });
  expect(screen.getByText('You are at the Kaaba')).toBeOnTheScreen();
  expect(screen.queryByText(/°/)).toBeNull();
});
