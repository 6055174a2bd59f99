import { act, screen } from '@testing-library/react-native';

import { SAMPLE_LOCATIONS } from '../../../../../dev/samples/sampleLocations';
import { createSeededStorage } from '../../../../../test/createTestServices';
import { enterText, pickDateTime, press, renderApp } from '../../../../../test/renderApp';
import { prayerLogCollection } from '../../../../data/collections/today';

function getCountdownLabel() {
  return screen.getByRole('timer').props['aria-label'];
}

describe('countdown', () => {
  it('counts down as time passes', async () => {
    const { setNow } = await renderApp({ now: '2027-01-10T15:29:00Z' });
    await setNow('2027-01-10T15:30:00Z');
    expect(getCountdownLabel()).toBe('Maghrib in 43 min');
  });

  it('counts to sunrise during Fajr', async () => {
    await renderApp({ now: '2027-01-10T07:00:00Z' });
    expect(getCountdownLabel()).toBe('Fajr ends in 1 h 3 min');
  });

  it('counts elapsed time across a clock change', async () => {
    await renderApp({ now: '2027-03-27T23:00:00Z' });
    expect(getCountdownLabel()).toBe('Fajr in 4 h 49 min at 04:49');
  });

  it("counts to the previous date's Isha after midnight", async () => {
    await renderApp({ now: '2027-06-22T00:15:00Z', settings: SAMPLE_LOCATIONS.reykjavik });
    expect(getCountdownLabel()).toBe('Isha in 13 min at 00:28');
  });
});

describe('dates and times', () => {
  it('shows the new date after days in the background', async () => {
    const { setNow } = await renderApp();
    await setNow('2027-02-08T12:00:00Z');
    expect(screen.getByText(/8 February 2027 · 1\sRamadan\s1448/)).toBeOnTheScreen();
  });

  it("names Friday's Dhuhr Jumu'ah", async () => {
    await renderApp({ now: '2027-01-15T13:00:00Z' });
    expect(screen.getByRole('button', { name: 'Mark Jumu’ah as prayed' })).toBeOnTheScreen();
  });

  it('shows a city in another zone in its own time, with the zone named', async () => {
    await renderApp({ now: '2027-02-15T08:00:00Z', settings: SAMPLE_LOCATIONS.makkah });
    expect(screen.getByLabelText('Dhuhr 12:35')).toBeOnTheScreen();
    expect(screen.getByText('Times are in Riyadh time (UTC+3).')).toBeOnTheScreen();
  });

  it("follows the device's 12-hour clock", async () => {
    await renderApp({ now: '2027-01-10T13:00:00Z', parameters: { clock: '12' } });
    expect(screen.getByLabelText(/^Maghrib 4:13\sPM$/)).toBeOnTheScreen();
  });

  it('marks estimated times', async () => {
    await renderApp({ now: '2027-06-21T12:00:00Z' });
    expect(screen.getByLabelText('Fajr 03:40, estimated')).toBeOnTheScreen();
  });
});

describe('marking prayers', () => {
  it('keeps a mark after a restart', async () => {
    const { restartApp } = await renderApp();
    await press(/^Fajr \d/, 'checkbox');
    await restartApp();
    expect(screen.getByRole('checkbox', { name: /^Fajr \d/ })).toBeChecked();
  });

  it('unmarks a prayer on the second tap', async () => {
    await renderApp();
    await press('Mark Dhuhr as prayed');
    await press('Dhuhr prayed');
    expect(screen.getByRole('checkbox', { name: /^Dhuhr \d/ })).not.toBeChecked();
  });

  it('does not mark a prayer that has not begun', async () => {
    await renderApp({ now: '2027-01-10T13:00:00Z' });
    await press(/^Isha \d/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /^Isha \d/ })).not.toBeChecked();
    expect(screen.getByText('Isha begins at 18:08.')).toBeOnTheScreen();
  });

  it('offers no prayer between sunrise and Dhuhr', async () => {
    await renderApp({ now: '2027-01-10T10:00:00Z' });
    expect(screen.queryByRole('button', { name: /as prayed$/ })).toBeNull();
  });

  it('logs Isha marked at 00:30 to the previous date', async () => {
    const { services } = await renderApp({ now: '2027-02-01T00:30:00Z' });
    await press('Mark Isha as prayed');
    expect(await services.repository.load(prayerLogCollection, '2027-01')).toMatchObject([
      { date: '2027-01-31', prayer: 'ISHA', prayed: true },
    ]);
  });

  it('marks a prayer of a past day chosen from the date tile', async () => {
    const { services } = await renderApp();
    await press(/See times for any day$/);
    await press('Choose a date');
    await pickDateTime('2026-11-03');
    await press(/^Isha \d/, 'checkbox');
    expect(await services.repository.load(prayerLogCollection, '2026-11')).toMatchObject([
      { date: '2026-11-03', prayer: 'ISHA', prayed: true },
    ]);
  });
});

describe('intention', () => {
  async function saveIntention(text) {
    await press(/^Today’s intention/);
    await enterText('Your intention', text);
    await press('Save');
  }

  it('keeps only the latest intention of a date', async () => {
    const { restartApp } = await renderApp();
    await saveIntention('Be early');
    await saveIntention('Be kind <b>&</b>');
    await restartApp();
    expect(screen.getByText('Be kind <b>&</b>')).toBeOnTheScreen();
  });

  it('restores a cleared intention on undo', async () => {
    await renderApp();
    await saveIntention('Be early');
    await saveIntention('');
    await press('Undo');
    expect(await screen.findByText('Be early')).toBeOnTheScreen();
  });

  it('rejects 301 characters and keeps the text', async () => {
    await renderApp();
    await saveIntention('a'.repeat(301));
    expect(await screen.findByRole('alert')).toHaveTextContent('Please keep it to 300 characters.');
    expect(screen.getByDisplayValue('a'.repeat(301))).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp();
    await press(/^Today’s intention/);
    await enterText('Your intention', 'Be kind');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Be kind')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('offers to set a location when there is none', async () => {
    await renderApp({ settings: { latitude: null, longitude: null, placeName: '' } });
    await press('Set location');
    expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
  });

  it("offers to update the location when the device's zone changes", async () => {
    const { services } = await renderApp();
    await act(() => services.deviceLocale.setPreferences({ timezone: 'Asia/Riyadh' }));
    expect(screen.getByRole('button', { name: 'Update location' })).toBeOnTheScreen();
  });

  it('links to the high-latitude rule on the day that estimation starts', async () => {
    await renderApp({ now: '2027-05-23T12:00:00Z' });
    await press('See other rules');
    expect(screen.getByRole('radio', { name: /^Middle of the night/ })).toBeOnTheScreen();
  });

  it('explains corrupt data', async () => {
    const storage = createSeededStorage();
    storage.entries.set('bayn/a/intentions/2027-01', '[{');
    await renderApp({ storage });
    expect(screen.getByText(/^Some saved data was damaged/)).toBeOnTheScreen();
  });

  it('shows the real settings when a failed read succeeds on retry', async () => {
    const storage = createSeededStorage();
    storage.failingReadKey = 'bayn/';
    await renderApp({ storage });
    storage.failingReadKey = undefined;
    await press('Try again');
    expect(await screen.findByRole('button', { name: 'Location: London' })).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote the data', async () => {
    const storage = createSeededStorage();
    storage.entries.set('bayn/metadata', '{"schemaVersion":99}');
    await renderApp({ storage });
    expect(screen.getByText('Please update Bayn')).toBeOnTheScreen();
  });
});
