import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../../../../../dev/fakes/createFakeBackupFileService';
import { createFakeStorage } from '../../../../../dev/fakes/createFakeStorage';
import version1Backup from '../../../../../test/fixtures/version1/backup.json';
import { enterText, press, renderApp } from '../../../../../test/renderApp';
import { reminderPreferencesDocument } from '../../../../data/collections/reminders';
import { settingsDocument } from '../../../../data/collections/settings';

function renderFreshInstall(parameters = {}) {
  return renderApp({ storage: createFakeStorage(), now: '2027-01-10T13:00:00Z', parameters });
}

async function chooseCity(query, rowName) {
  await enterText('Search for a city', query);
  await press(rowName);
}

async function enterCoordinates(latitude, longitude) {
  await press('Choose a city');
  await press(/^Enter coordinates/);
  await enterText('Latitude', latitude);
  await enterText('Longitude', longitude);
}

async function finishOnboarding() {
  await press('Continue');
  await press('Not now');
  await screen.findByRole('tab', { name: 'Today' });
}

it('acceptance check 1: refusing location and picking a city shows its six times', async () => {
  await renderFreshInstall({ position: 'DENIED' });
  await press('Use current location');
  await chooseCity('london', /^London, England/);
  await press(/^Moonsighting Committee/);
  await press(/^Muslim World League/, 'radio');
  await press('Close');
  await press(/^Standard/, 'radio');
  await finishOnboarding();

  await screen.findByRole('button', { name: 'Location: London' });
  const expectedLabels = [
    'Fajr 06:01',
    'Sunrise 08:03',
    'Dhuhr 12:08',
    /^Asr 13:5[4-6]$/,
    'Maghrib 16:13',
    'Isha 18:08',
  ];
  expectedLabels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

it.each(['DISABLED', 'TIMEOUT', 'UNAVAILABLE'])(
  'opens the city search after %s',
  async (position) => {
    await renderFreshInstall({ position });
    await press('Use current location');
    expect(await screen.findByText(/Search for your city instead/)).toBeOnTheScreen();
  },
);

it("names a position from the nearest city and uses the device's zone", async () => {
  const { services } = await renderFreshInstall({
    position: '53.48,-2.24',
    timezone: 'Europe/Dublin',
  });
  await press('Use current location');
  await screen.findByText('Today in Manchester');
  expect(await services.repository.load(settingsDocument)).toMatchObject({
    latitude: 53.48,
    timezone: 'Europe/Dublin',
  });
});

it("preselects the country's methods", async () => {
  await renderFreshInstall();
  await press('Choose a city');
  await chooseCity('lahore', /^Lahore, Punjab/);
  expect(await screen.findByRole('button', { name: /^University of Karachi/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Hanafi/ })).toBeChecked();
});

it('goes back from the method step to the city search', async () => {
  await renderFreshInstall();
  await press('Choose a city');
  await chooseCity('cairo', /^Cairo, Cairo/);
  await screen.findByText('Today in Cairo');
  await press('Back');
  expect(screen.getByText('Choose your city')).toBeOnTheScreen();
});

it('reaches the empty state of Today when the location is skipped', async () => {
  await renderFreshInstall();
  await press('Skip for now');
  await finishOnboarding();
  expect(await screen.findByRole('button', { name: 'Set location' })).toBeOnTheScreen();
});

it('does not repeat after a restart', async () => {
  const { restartApp } = await renderFreshInstall();
  await press('Skip for now');
  await finishOnboarding();
  await restartApp();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it.each([
  ['granted', '', 'OFF'],
  ['not granted', 'NOTIFICATIONS', 'GENTLE'],
])(
  'after "Not now" with notifications %s (denied="%s"), the mode is %s',
  async (_, denied, mode) => {
    const { services } = await renderFreshInstall({ denied });
    await press('Skip for now');
    await finishOnboarding();
    expect((await services.repository.load(reminderPreferencesDocument)).FAJR.mode).toBe(mode);
  },
);

it('lists and stores a city under its Arabic name in the Arabic interface', async () => {
  await renderFreshInstall({ language: 'ar' });
  await press('اختيار مدينة');
  await enterText('ابحث عن مدينة', 'cairo');
  await press('القاهرة, مصر');
  expect(await screen.findByText('اليوم في القاهرة')).toBeOnTheScreen();
});

describe('manual coordinates', () => {
  it("offers the device's zone without a search", async () => {
    await renderFreshInstall({ timezone: 'Europe/Dublin' });
    await enterCoordinates('21.4225', '39.8262');
    await press(/^Time zone/);
    expect(screen.getByRole('button', { name: 'Europe/Dublin, UTC+0' })).toBeOnTheScreen();
  });

  it('accepts a decimal comma and derives the zone', async () => {
    const { services } = await renderFreshInstall();
    await enterCoordinates('21,4225', '39.8262');
    await press('Use this location');
    await screen.findByRole('button', { name: 'Continue' });
    expect(await services.repository.load(settingsDocument)).toMatchObject({
      latitude: 21.4225,
      longitude: 39.8262,
      timezone: 'Asia/Riyadh',
    });
  });

  it('uses the zone that the user chose', async () => {
    const { services } = await renderFreshInstall();
    await enterCoordinates('21.4225', '39.8262');
    await press(/^Time zone/);
    await enterText('Search time zones', 'new york');
    await press(/^America\/New York/);
    await press('Use this location');
    await screen.findByRole('button', { name: 'Continue' });
    expect((await services.repository.load(settingsDocument)).timezone).toBe('America/New_York');
  });

  it.each(['90.5', '', 'north'])('rejects the latitude "%s"', async (latitude) => {
    await renderFreshInstall();
    await enterCoordinates(latitude, '10');
    await press('Use this location');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a latitude between -90 and 90.',
    );
  });
});

it('opens Today with the imported data when a backup is imported', async () => {
  const { services } = await renderFreshInstall();
  services.backupFileService.pickedFile = createPickedFile(JSON.stringify(version1Backup));
  await press('Import a backup');
  await press('Replace my data');
  const name = `Location: ${version1Backup.collections.settings.placeName}`;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
