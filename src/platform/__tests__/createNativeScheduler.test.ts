import { AppState, Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { createFakeDeviceLocale } from '../../../dev/fakes/createFakeDeviceLocale';
import { ASR_MS, createReminderNotification } from '../../../test/createReminderNotification';
import { applyLanguage } from '../../domain/i18n/i18n';
import { createNativeScheduler } from '../createNativeScheduler';

jest.mock('react-native-notify-kit', () => require('./mockNotifee').createNotifeeMock());

const createTrigger = jest.mocked(notifee.createTriggerNotification);
const adhan = createReminderNotification();
const gentle = createReminderNotification({
  id: 'gentle',
  reminderType: 'GENTLE',
  hasSound: false,
});
const deviceLocale = createFakeDeviceLocale({});

function setPermissions({ authorizationStatus = 1, alarm = 1, fullScreenIntent = 1 } = {}) {
  const settings = { authorizationStatus, android: { alarm, fullScreenIntent } };
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings as NotificationSettings);
}

async function schedule(...reminders: (typeof adhan)[]) {
  createTrigger.mockClear();
  await createNativeScheduler(deviceLocale).scheduleAll(reminders);
  return createTrigger.mock.calls;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(ASR_MS - 60_000);
  AppState.currentState = 'background';
  applyLanguage('en');
  setPermissions();
  await notifee.cancelAllNotifications();
});

it('creates no trigger for an unchanged schedule', async () => {
  await schedule(adhan, gentle);
  expect(await schedule(adhan, gentle)).toEqual([]);
});

it('cancels only the triggers that left the schedule', async () => {
  await schedule(adhan, gentle);
  await schedule(gentle);
  expect(await createNativeScheduler(deviceLocale).listPending()).toEqual([gentle]);
});

it('skips a trigger whose time has just passed', async () => {
  await schedule({ ...adhan, triggerTimestampMs: Date.now() }, gentle);
  expect(await createNativeScheduler(deviceLocale).listPending()).toEqual([gentle]);
});

it('cancels a changed trigger and creates none without permission', async () => {
  await schedule(adhan);
  setPermissions({ authorizationStatus: 0 });
  await schedule({ ...adhan, triggerTimestampMs: ASR_MS + 60_000 });
  expect(await notifee.getTriggerNotifications()).toEqual([]);
});

it('shows the prompt while the permission is undetermined', async () => {
  setPermissions({ authorizationStatus: -1 });
  await createNativeScheduler(deviceLocale).openSystemSetting('NOTIFICATIONS');
  expect(notifee.requestPermission).toHaveBeenCalled();
});

it('opens the system settings after a refusal', async () => {
  setPermissions({ authorizationStatus: 0 });
  await createNativeScheduler(deviceLocale).openSystemSetting('NOTIFICATIONS');
  expect(
    Platform.OS === 'ios' ? Linking.openSettings : notifee.openNotificationSettings,
  ).toHaveBeenCalled();
});

function createCommonPayload({ id }: typeof adhan) {
  const data = {
    reminder: expect.stringContaining(`"id":"${id}"`),
    environment: expect.any(String),
  };
  return { id, title: 'Time for Asr', body: '13:56 · London', data };
}

if (Platform.OS === 'android') {
  const prayedAction = { title: 'Prayed', pressAction: { id: 'PRAYED' } };
  const commonOptions = {
    smallIcon: 'notification_icon',
    visibility: 1,
    defaults: [2],
    timestamp: ASR_MS,
    showTimestamp: true,
    timeoutAfter: 86_400_000,
    pressAction: { id: 'default', launchActivity: 'default' },
  };
  const alarmOptions = {
    ...commonOptions,
    channelId: 'alarms',
    category: 'alarm',
    importance: AndroidImportance.HIGH,
    actions: [
      { title: 'Stop', pressAction: { id: 'STOP' } },
      { title: 'Snooze 5 min', pressAction: { id: 'SNOOZE' } },
      prayedAction,
    ],
  };
  const serviceOptions = { ...alarmOptions, asForegroundService: true, autoCancel: false };
  const createCall = (reminder: typeof adhan, android: object, type: AlarmType) => [
    { ...createCommonPayload(reminder), android },
    { type: 0, timestamp: ASR_MS, alarmManager: { type } },
  ];

  it('schedules the Adhan as an alarm clock with a service and a full-screen action', async () => {
    const fullScreenAction = { id: 'alarm', launchActivity: 'app.bayn.alarm.AlarmActivity' };
    expect(await schedule(adhan)).toEqual([
      createCall(adhan, { ...serviceOptions, fullScreenAction }, AlarmType.SET_ALARM_CLOCK),
    ]);
  });

  it('schedules a gentle reminder as an exact alarm', async () => {
    const android = {
      ...commonOptions,
      channelId: 'reminders',
      category: 'reminder',
      actions: [prayedAction],
    };
    expect(await schedule(gentle)).toEqual([
      createCall(gentle, android, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE),
    ]);
  });

  it('removes an advance notice at the prayer time', async () => {
    const prayerTimestampMs = ASR_MS + 600_000;
    const [[payload]] = await schedule({ ...gentle, reminderType: 'ADVANCE', prayerTimestampMs });
    expect(payload.android?.timeoutAfter).toBe(600_000);
  });

  it('keeps the service and lights the screen without the full-screen permission', async () => {
    setPermissions({ fullScreenIntent: 0 });
    expect(await schedule(adhan)).toEqual([
      createCall(adhan, { ...serviceOptions, lightUpScreen: true }, AlarmType.SET_ALARM_CLOCK),
    ]);
  });

  it('re-creates the Adhan as a chime notification when exact alarms are revoked', async () => {
    await schedule(adhan);
    setPermissions({ alarm: 0 });
    const android = { ...alarmOptions, channelId: 'alarm-chimes', sound: 'chime' };
    expect(await schedule(adhan)).toEqual([
      createCall(adhan, android, AlarmType.SET_AND_ALLOW_WHILE_IDLE),
    ]);
  });

  it('omits the chime of a silent Adhan without exact alarms', async () => {
    setPermissions({ alarm: 0 });
    expect(await schedule({ ...adhan, hasSound: false })).toEqual([
      createCall(adhan, alarmOptions, AlarmType.SET_AND_ALLOW_WHILE_IDLE),
    ]);
  });

  it('gives a sound to the chime channel only', async () => {
    await schedule();
    const channels = jest.mocked(notifee.createChannels).mock.calls[0]?.[0];
    expect(channels?.filter(({ sound }) => sound).map(({ id }) => id)).toEqual(['alarm-chimes']);
  });

  it('sets each alarm again once after a launch', async () => {
    await schedule(adhan);
    AppState.currentState = 'active';
    const scheduler = createNativeScheduler(deviceLocale);
    createTrigger.mockClear();
    await scheduler.scheduleAll([adhan]);
    await scheduler.scheduleAll([adhan]);
    expect(createTrigger).toHaveBeenCalledTimes(1);
  });

  it('reports each prerequisite', async () => {
    setPermissions({ alarm: 0, fullScreenIntent: -1 });
    jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValueOnce(true);
    jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);
    expect(await createNativeScheduler(deviceLocale).getPrerequisiteStatus()).toEqual({
      NOTIFICATIONS: true,
      CHANNELS: false,
      EXACT_ALARMS: false,
      FULL_SCREEN: true,
      BATTERY: false,
    });
  });
} else {
  const foregroundOptions = { list: true, sound: false, badge: false };
  const trigger = { type: 0, timestamp: ASR_MS };

  it('schedules the Adhan as a time-sensitive notification with the chime', async () => {
    const ios = {
      interruptionLevel: 'timeSensitive',
      categoryId: 'STOP-SNOOZE-PRAYED',
      sound: 'chime.wav',
      foregroundPresentationOptions: { ...foregroundOptions, banner: false },
    };
    expect(await schedule(adhan)).toEqual([[{ ...createCommonPayload(adhan), ios }, trigger]]);
  });

  it('schedules a gentle reminder without sound', async () => {
    const ios = {
      interruptionLevel: 'active',
      categoryId: 'PRAYED',
      foregroundPresentationOptions: { ...foregroundOptions, banner: true },
    };
    expect(await schedule(gentle)).toEqual([[{ ...createCommonPayload(gentle), ios }, trigger]]);
  });

  it("registers the Adhan's actions, of which only Snooze opens the app", async () => {
    await schedule();
    expect(jest.mocked(notifee.setNotificationCategories).mock.calls[0]?.[0]).toContainEqual({
      id: 'STOP-SNOOZE-PRAYED',
      actions: [
        { id: 'STOP', title: 'Stop', foreground: false },
        { id: 'SNOOZE', title: 'Snooze 5 min', foreground: true },
        { id: 'PRAYED', title: 'Prayed', foreground: false },
      ],
    });
  });

  it("re-creates the triggers when the device's zone changes", async () => {
    await schedule(adhan);
    deviceLocale.setPreferences({ timezone: 'Asia/Riyadh' });
    expect(await schedule(adhan)).toHaveLength(1);
  });
}
