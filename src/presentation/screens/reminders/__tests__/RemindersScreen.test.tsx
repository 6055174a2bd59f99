import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { createFakeStorage } from '../../../../../dev/fakes/createFakeStorage';
import { press, renderApp } from '../../../../../test/renderApp';
import { pausePeriodCollection } from '../../../../data/collections/pause';
import { reminderPreferencesDocument } from '../../../../data/collections/reminders';

const BANNER = 'Reminders are off, because notifications aren’t allowed.';

it('acceptance check 4: the full-screen alarm appears at Dhuhr with no audio', async () => {
  const { services, setNow } = await renderApp({ path: 'reminders', now: '2027-01-11T11:00:00Z' });
  await press(/^Dhuhr,/);
  await press(/^Adhan,/, 'radio');
  await press('Done');
  await press(/^Adhan silent mode/, 'switch');
  await waitFor(() => expect(services.scheduler.pending.has('2027-01-11/DHUHR/ADHAN')).toBe(true));

  await setNow('2027-01-11T12:08:00Z');
  expect(await screen.findByRole('heading', { name: 'Dhuhr' })).toBeOnTheScreen();
  expect(screen.getByText('12:08')).toBeOnTheScreen();
  expect(screen.getByText('Silent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Snooze 5 min' })).toBeOnTheScreen();
  expect(services.audioPlayer.playedSources).toEqual([]);
  await press('Stop');
  expect(await screen.findByRole('heading', { name: 'Prayer reminders' })).toBeOnTheScreen();
});

it('applies one prayer’s choice to all five', async () => {
  await renderApp({ path: 'reminders' });
  await press(/^Asr,/);
  await press('Increase Minutes before');
  await press('Use for all five prayers');
  expect(await screen.findAllByText('Gentle, 5 min before')).toHaveLength(5);
});

it('ends the mute at midnight', async () => {
  const { setNow } = await renderApp({ path: 'reminders' });
  await press(/^Mute Adhan audio/, 'switch');
  expect(screen.getByRole('switch', { name: /^Mute Adhan audio/ })).toBeChecked();
  await setNow('2027-01-12T00:00:00Z');
  expect(screen.getByRole('switch', { name: /^Mute Adhan audio/ })).not.toBeChecked();
});

it('previews an imported recording until the sheet closes', async () => {
  const { services } = await renderApp({ path: 'reminders' });
  await press('Sound, Chime');
  await press('Choose a recording');
  await press('Play Makkah Adhan.mp3');
  expect(services.audioPlayer.isPlaying()).toBe(true);
  await press('Close');
  expect(services.audioPlayer.isPlaying()).toBe(false);
});

it('deletes a recording only after confirmation', async () => {
  const { fileService } = (await renderApp({ path: 'reminders' })).services;
  await press('Sound, Chime');
  await press('Choose a recording');
  await press('Remove recording');
  await screen.findByText('Remove this recording?');
  expect(fileService.storedPaths.size).toBe(1);
  await press('Remove recording');
  await waitFor(() => expect(fileService.storedPaths.size).toBe(0));
});

it.each([
  ['large', /larger than 20 MB/],
  ['unplayable', /can’t be played/],
  ['unwritable', /couldn’t be copied/],
])('explains the refusal of a file that is %s', async (file, message) => {
  await renderApp({ path: 'reminders', parameters: { file } });
  await press('Sound, Chime');
  await press('Choose a recording');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('lists the pending reminders on the status screen', async () => {
  await renderApp({ path: 'reminders/status' });
  expect(await screen.findByText('13:57')).toBeOnTheScreen();
  expect(screen.getByText(/^Scheduled through 18 January 2027/)).toBeOnTheScreen();
});

it('names the offset of a pending reminder that precedes its prayer', async () => {
  await renderApp({
    path: 'reminders/status',
    seed: (writer) =>
      writer.setDocument(reminderPreferencesDocument, {
        ASR: { mode: 'GENTLE', minutesBefore: 10 },
      }),
  });
  expect(await screen.findByText('Today · 10 min before')).toBeOnTheScreen();
  expect(screen.getByText('13:47')).toBeOnTheScreen();
});

it("moves a pending reminder's time into its subtitle at 200% text", async () => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 2 };
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  await renderApp({ path: 'reminders/status' });
  expect(await screen.findByText('Today · 13:57 · Gentle')).toBeOnTheScreen();
  getDimensions.mockRestore();
});

describe('during a pause', () => {
  function renderPausedApp(path: string, pausesReminders: boolean) {
    const period = {
      id: '00000000-0000-4000-8000-000000000001',
      startDate: '2027-01-10',
      endDate: null,
      pausesReminders,
      pausesHabits: !pausesReminders,
    };
    return renderApp({
      path,
      seed: (writer) => writer.addRecords(pausePeriodCollection, [period]),
    });
  }

  it.each(['reminders', 'reminders/status'])('%s shows the pause notice', async (path) => {
    await renderPausedApp(path, true);
    expect(await screen.findByText('Prayer reminders are paused.')).toBeOnTheScreen();
  });

  it('shows no notice if only habits are paused', async () => {
    await renderPausedApp('reminders', false);
    expect(screen.queryByText(/paused/)).toBeNull();
  });
});

it('shows a test alarm that names no prayer', async () => {
  const { setNow } = await renderApp({ path: 'reminders/status' });
  await press('Test the alarm');
  await screen.findByText(/arrive in 10 seconds/);
  await setNow('2027-01-11T13:13:10Z');
  expect(await screen.findByRole('heading', { name: 'Test alarm' })).toBeOnTheScreen();
  await press('Stop');
});

it('removes Today’s banner on foreground once notifications are allowed', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const { services } = await renderApp({ parameters: { denied: 'NOTIFICATIONS' } });
  await screen.findByText(BANNER);
  services.scheduler.status.NOTIFICATIONS = true;
  await act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

it('names the full-screen permission only once a prayer uses the Adhan', async () => {
  await renderApp({ path: 'reminders', parameters: { denied: 'FULL_SCREEN' } });
  expect(screen.queryByText(/full-screen alarms aren’t allowed/)).toBeNull();
  await press(/^Fajr,/);
  await press(/^Adhan,/, 'radio');
  await press('Done');
  expect(await screen.findByText(/full-screen alarms aren’t allowed/)).toBeOnTheScreen();
});

it('offers a recording after onboarding chooses the Adhan', async () => {
  const { services } = await renderApp({ storage: createFakeStorage() });
  await press('Skip for now');
  await press('Continue');
  await press(/^Adhan,/, 'radio');
  await press('Turn on reminders');
  expect(await screen.findByRole('button', { name: 'Choose a recording' })).toBeOnTheScreen();
  expect(services.scheduler.permissionRequestCount).toBe(1);
  expect((await services.repository.load(reminderPreferencesDocument)).ISHA.mode).toBe('ADHAN');
});
