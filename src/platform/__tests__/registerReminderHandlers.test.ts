import { AppRegistry, Platform } from 'react-native';
import notifee, { EventType, type EventDetail } from 'react-native-notify-kit';

import {
  ASR_MS,
  ASR_TIME,
  createReminderNotification,
} from '../../../test/createReminderNotification';
import { createTestServices, type TestOptions } from '../../../test/createTestServices';
import { registerReminderHandlers } from '../registerReminderHandlers';

jest.mock('react-native-notify-kit', () => require('./mockNotifee').createNotifeeMock());

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const adhan = createReminderNotification();
const notification = { id: adhan.id, data: { reminder: JSON.stringify(adhan) } };
const LATE_TIME = '2027-01-11T14:07:00Z';

function registerHandlers(options: TestOptions = {}) {
  const services = createTestServices({ now: ASR_TIME, ...options });
  registerReminderHandlers(services);
  return services;
}

async function sendEvent(type: EventType, detail: EventDetail = {}) {
  void jest
    .mocked(notifee.onBackgroundEvent)
    .mock.calls[0]![0]({ type, detail: { notification, ...detail } });
  await jest.advanceTimersByTimeAsync(0);
}

async function startService() {
  void jest.mocked(notifee.registerForegroundService).mock.calls[0]![0](notification);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['DELIVERED', true],
  ['TRIGGER_NOTIFICATION_CREATED', false],
] as const)('reschedules on %s: %s', async (eventName, expected) => {
  const { scheduler } = registerHandlers();
  await sendEvent(EventType[eventName]);
  expect(scheduler.pending.size > 0).toBe(expected);
});

it.each(['DELIVERED', 'ACTION_PRESS'] as const)('updates the widgets on %s', async (eventName) => {
  const { widgetUpdater } = registerHandlers();
  await sendEvent(EventType[eventName], { pressAction: { id: 'PRAYED' } });
  expect(widgetUpdater.updateCount).toBe(1);
});

it('stores the prayer log on Prayed', async () => {
  const { storage } = registerHandlers();
  await sendEvent(EventType.ACTION_PRESS, { pressAction: { id: 'PRAYED' } });
  expect(JSON.parse(storage.entries.get('bayn/a/prayerLogs/2027-01')!)).toMatchObject([
    { date: '2027-01-11', prayer: 'ASR', prayed: true },
  ]);
});

if (Platform.OS === 'android') {
  it('plays no audio outside the service', async () => {
    const { audioPlayer } = registerHandlers();
    await sendEvent(EventType.DELIVERED);
    await sendEvent(EventType.PRESS);
    expect(audioPlayer.playedSources).toEqual([]);
  });

  it.each(['STOP', 'SNOOZE'])('stops the audio and the service on %s', async (id) => {
    const { audioPlayer } = registerHandlers();
    await startService();
    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
    await sendEvent(EventType.ACTION_PRESS, { pressAction: { id } });
    expect([audioPlayer.playedSources, audioPlayer.isPlaying()]).toEqual([['CHIME'], false]);
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it.each([{ now: LATE_TIME }, { parameters: { denied: 'NOTIFICATIONS' } }])(
    'stops the service without audio for %j',
    async (options) => {
      const { audioPlayer } = registerHandlers(options);
      await startService();
      expect(audioPlayer.playedSources).toEqual([]);
      expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    },
  );

  it('replaces a late chime notification with a notice', async () => {
    const { scheduler } = registerHandlers({ now: LATE_TIME });
    await scheduler.display(adhan);
    await sendEvent(EventType.DELIVERED);
    expect([...scheduler.displayed.values()]).toMatchObject([{ reminderType: 'NOTICE' }]);
  });

  it('schedules an alarm again that the library dropped', async () => {
    const { scheduler } = registerHandlers();
    await sendEvent(EventType.FG_ALREADY_EXIST);
    expect(await scheduler.listPending()).toMatchObject([
      { prayer: 'ASR', triggerTimestampMs: ASR_MS + 3000 },
    ]);
  });

  it("reschedules in the receiver's headless task", async () => {
    const { scheduler } = registerHandlers();
    const [taskName, getTask] = registerTask.mock.calls[0]!;
    await getTask()({});
    expect([taskName, scheduler.pending.size > 30]).toEqual(['RescheduleReminders', true]);
  });
} else {
  it.each(['DELIVERED', 'PRESS'] as const)('plays the alarm on %s', async (eventName) => {
    const { audioPlayer } = registerHandlers();
    await sendEvent(EventType[eventName]);
    expect(audioPlayer.playedSources).toEqual(['CHIME']);
  });

  it('plays nothing when a late notification is opened', async () => {
    const { reminderStore } = registerHandlers({ now: LATE_TIME });
    await sendEvent(EventType.PRESS);
    expect(reminderStore.getState().activeAlarm).toBeNull();
  });
}
