import {
  ASR_MS,
  ASR_TIME,
  createReminderNotification,
} from '../../../../test/createReminderNotification';
import { createTestServices, type TestOptions } from '../../../../test/createTestServices';
import { MINUTE_MS } from '../../../core/time/isoDate';
import { adhanAudioDocument } from '../../../data/collections/reminders';
import { clearReminders } from '../clearReminders';
import { handleReminderAction } from '../handleReminderAction';
import { importRecording } from '../recordings';
import { rescheduleReminders } from '../rescheduleReminders';
import { runAlarm } from '../runAlarm';

const adhan = createReminderNotification();
const seed: TestOptions['seed'] = (writer) =>
  writer.setDocument(adhanAudioDocument, {
    standardRecording: { path: 'recordings/a.mp3', name: 'a.mp3' },
  });
const RECORDING_SOURCE = { uri: 'file:///documents/recordings/a.mp3' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startAlarm(options: TestOptions = {}, notification = adhan) {
  const services = createTestServices({ now: ASR_TIME, ...options });
  const onEnd = jest.fn();
  void runAlarm(services, notification).then(onEnd);
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, services, onEnd };
}

it('plays the recording once, and then leaves a notice', async () => {
  const { audioPlayer, scheduler, onEnd } = await startAlarm({ seed });
  audioPlayer.endPlayback('COMPLETED');
  await jest.advanceTimersByTimeAsync(0);
  expect(audioPlayer.playedSources).toEqual([RECORDING_SOURCE]);
  expect([...scheduler.displayed.values()]).toMatchObject([
    { reminderType: 'NOTICE', hasSound: false },
  ]);
  expect(onEnd).toHaveBeenCalled();
});

it('falls back to the chime when the recording fails', async () => {
  const { audioPlayer } = await startAlarm({ seed });
  audioPlayer.endPlayback('FAILED');
  await jest.advanceTimersByTimeAsync(0);
  expect(audioPlayer.playedSources).toEqual([RECORDING_SOURCE, 'CHIME']);
});

it('repeats the chime for suhoor, and plays no recording', async () => {
  const { audioPlayer } = await startAlarm({ seed }, { ...adhan, reminderType: 'SUHOOR' });
  while (audioPlayer.isPlaying()) {
    audioPlayer.endPlayback('COMPLETED');
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(audioPlayer.playedSources).toEqual(Array(5).fill('CHIME'));
});

it('stays active without sound on a silent device', async () => {
  const { reminderStore } = await startAlarm({ parameters: { ringer: 'silent' } });
  expect(reminderStore.getState().activeAlarm?.sound).toEqual({ kind: 'SILENT' });
});

it.each([
  [true, 2],
  [false, 20],
])('with adhanSilent %s times out after %i minutes', async (adhanSilent, minutes) => {
  const { onEnd, audioPlayer } = await startAlarm({ settings: { adhanSilent } });
  await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS - 1);
  expect(onEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalled();
  expect(audioPlayer.isPlaying()).toBe(false);
});

it('replaces an alarm that is 11 minutes late with a notice', async () => {
  const { audioPlayer, scheduler, reminderStore } = await startAlarm({
    now: '2027-01-11T14:07:00Z',
  });
  expect(audioPlayer.playedSources).toEqual([]);
  expect(reminderStore.getState().activeAlarm).toBeNull();
  expect([...scheduler.displayed.values()]).toMatchObject([{ reminderType: 'NOTICE' }]);
});

it('keeps ringing through a reschedule', async () => {
  const { services, audioPlayer } = await startAlarm();
  await rescheduleReminders(services);
  expect(audioPlayer.isPlaying()).toBe(true);
});

it.each(['STOP', 'SNOOZE', 'PRAYED'] as const)('ends on %s without a notice', async (action) => {
  const { services, audioPlayer, scheduler, onEnd } = await startAlarm();
  await handleReminderAction(services, adhan, action);
  await jest.advanceTimersByTimeAsync(0);
  expect(audioPlayer.isPlaying()).toBe(false);
  expect(scheduler.displayed.size).toBe(0);
  expect(onEnd).toHaveBeenCalled();
});

it('keeps a five-minute snooze through a reschedule', async () => {
  const { services, scheduler } = await startAlarm();
  await handleReminderAction(services, adhan, 'SNOOZE');
  await rescheduleReminders(services);
  expect((await scheduler.listPending()).filter(({ origin }) => origin === 'SNOOZE')).toMatchObject(
    [{ triggerTimestampMs: ASR_MS + 5 * MINUTE_MS, prayerTimestampMs: ASR_MS }],
  );
});

it.each([
  [30, [5]],
  [4, [3]],
  [1, []],
  [-10, []],
])('snoozes suhoor, %i minutes before Fajr, for %j minutes', async (minutesBefore, expected) => {
  const prayerTimestampMs = ASR_MS + minutesBefore * MINUTE_MS;
  const suhoor = createReminderNotification({ reminderType: 'SUHOOR', prayerTimestampMs });
  const { services, scheduler } = await startAlarm({}, suhoor);
  await handleReminderAction(services, suhoor, 'SNOOZE');
  const pending = await scheduler.listPending();
  expect(
    pending.map(({ triggerTimestampMs }) => (triggerTimestampMs - ASR_MS) / MINUTE_MS),
  ).toEqual(expected);
});

it('clearReminders stops the alarm and removes triggers and recordings', async () => {
  const { services, audioPlayer, scheduler, fileService, repository } = await startAlarm();
  await importRecording(services, 'fajrRecording');
  await rescheduleReminders(services);
  await clearReminders(services);
  expect([audioPlayer.isPlaying(), scheduler.pending.size, fileService.storedPaths.size]).toEqual([
    false,
    0,
    0,
  ]);
  expect((await repository.load(adhanAudioDocument)).fajrRecording).toBeNull();
});
