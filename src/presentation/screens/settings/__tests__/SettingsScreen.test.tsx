import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_LOCATIONS } from '../../../../../dev/samples/sampleLocations';
import { enterText, press, renderApp } from '../../../../../test/renderApp';
import { settingsDocument } from '../../../../data/collections/settings';

function renderSettings(options = {}) {
  return renderApp({ path: 'settings', now: '2027-01-10T13:00:00Z', ...options });
}

it('acceptance check 2: Hanafi moves Asr later and leaves the other times', async () => {
  await renderSettings();
  await press(/^Asr method/);
  await press(/^Hanafi/, 'radio');
  await press('Close');
  await press('Back');

  const expectedLabels = [
    'Fajr 06:01',
    'Sunrise 08:03',
    'Dhuhr 12:08',
    /^Asr 14:2[5-7]$/,
    'Maghrib 16:13',
    'Isha 18:08',
  ];
  expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

it('previews the times of the chosen high-latitude rule', async () => {
  await renderSettings({ now: '2027-06-21T12:00:00Z' });
  await press(/^High-latitude rule/);
  await press(/^Middle of the night/, 'radio');
  expect(screen.getByLabelText(/^Fajr 01:0[1-3], estimated$/)).toBeOnTheScreen();
});

it('hides the high-latitude rule near the equator', async () => {
  await renderSettings({ settings: SAMPLE_LOCATIONS.jakarta });
  expect(screen.queryByText('High-latitude rule')).toBeNull();
});

it.each([
  ['Keep my method', 'MWL'],
  ['Use the local method', 'KARACHI'],
])(
  'after a change of country and "%s", the method is %s and Asr is unchanged',
  async (answer, method) => {
    const { services } = await renderSettings();
    await press(/^Location, London/);
    await enterText('Search for a city', 'karachi');
    await press(/^Karachi, Sindh/);
    await press(answer);
    await screen.findByRole('button', { name: 'Location, Karachi' });
    expect(await services.repository.load(settingsDocument)).toMatchObject({
      method,
      asr: 'STANDARD',
    });
  },
);

it('announces which recent location is in use', async () => {
  await renderSettings();
  await press(/^Location, London/);
  await enterText('Search for a city', 'leeds');
  await press(/^Leeds, England/);
  await press('Location, Leeds');
  expect(await screen.findByRole('button', { name: 'Leeds, In use' })).toBeOnTheScreen();
});

it('previews the adjusted Hijri date', async () => {
  await renderSettings({ now: '2027-02-08T12:00:00Z' });
  await press(/^Hijri date/);
  await press('Decrease Hijri date');
  expect(screen.getByText('30 Sha’ban 1448')).toBeOnTheScreen();
});

it('switches the text and the layout direction to Arabic', async () => {
  const { services } = await renderSettings();
  await press(/^Language/);
  await press('العربية', 'radio');
  expect(screen.getByRole('heading', { name: 'اللغة' })).toBeOnTheScreen();
  await waitFor(() => expect(services.layoutDirection.isRtl()).toBe(true));
});

describe('offsets', () => {
  it('saves an offset that does not shorten a fast without asking', async () => {
    await renderSettings();
    await press(/^Time adjustments/);
    await press('Increase Maghrib');
    await press('Save');
    expect(
      await screen.findByRole('button', { name: /Maghrib \u2066\+1\u2069$/ }),
    ).toBeOnTheScreen();
  });

  it.each(['Increase Fajr', 'Decrease Maghrib'])('asks before saving after "%s"', async (name) => {
    const { services } = await renderSettings();
    await press(/^Time adjustments/);
    await press(name);
    await press('Save');
    expect(screen.getByText('This shortens a fast')).toBeOnTheScreen();
    const { offsets } = await services.repository.load(settingsDocument);
    expect(offsets).toMatchObject({ fajr: 0, maghrib: 0 });
  });
});
