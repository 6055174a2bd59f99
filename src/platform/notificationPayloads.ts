import {
  AlarmType,
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
  type TimestampTrigger,
} from 'react-native-notify-kit';

import { isAlarm, listReminderActions } from '../core/reminders/alarmRules';
import {
  reminderNotificationSchema,
  type ReminderNotification,
} from '../core/reminders/reminderNotificationSchema';
import { DAY_MS } from '../core/time/isoDate';
import { parseJson } from '../data/storage/parseJson';
import { CHANNEL_IDS, CHIME_RESOURCE, getActionTitle, getCategoryId } from './notificationChannels';

/** Declared by plugins/withAlarmComponents.ts. */
const ALARM_ACTIVITY = 'app.bayn.alarm.AlarmActivity';

/** What decides a trigger's payload besides the reminder. A change re-creates every trigger. */
export type DeliveryEnvironment =
  | { platform: 'android'; hasExactAlarms: boolean; hasFullScreen: boolean }
  // iOS stores a trigger as wall-clock fields of the device's zone.
  | { platform: 'ios'; timezone: string };

type AndroidEnvironment = Extract<DeliveryEnvironment, { platform: 'android' }>;

function isPassive({ reminderType }: ReminderNotification): boolean {
  return reminderType === 'NOTICE';
}

/**
 * Android drops an app's new notifications while 24 to 50 of them are displayed, depending on the
 * device, so each one removes itself. The Adhan supersedes its advance notice.
 */
function getDisplayDurationMs(reminder: ReminderNotification): number {
  const { reminderType, prayerTimestampMs, triggerTimestampMs } = reminder;
  return reminderType === 'ADVANCE' ? prayerTimestampMs - triggerTimestampMs : DAY_MS;
}

/** Android 7 has no channels, so each notification repeats its channel's importance and sound. */
function createAlertOptions(
  reminder: ReminderNotification,
  { hasExactAlarms, hasFullScreen }: AndroidEnvironment,
): NotificationAndroid {
  if (isPassive(reminder)) {
    return {
      channelId: CHANNEL_IDS.notices,
      importance: AndroidImportance.LOW,
      defaults: [AndroidDefaults.LIGHTS],
    };
  }
  if (!isAlarm(reminder)) {
    return { channelId: CHANNEL_IDS.reminders, category: AndroidCategory.REMINDER };
  }
  const alarmOptions = {
    channelId: CHANNEL_IDS.alarms,
    category: AndroidCategory.ALARM,
    importance: AndroidImportance.HIGH,
  };
  // Only an exact alarm may start a foreground service from the background.
  if (!hasExactAlarms) {
    return reminder.hasSound
      ? { ...alarmOptions, channelId: CHANNEL_IDS.chimes, sound: CHIME_RESOURCE }
      : alarmOptions;
  }
  return {
    ...alarmOptions,
    asForegroundService: true,
    autoCancel: false,
    // The service holds no wake lock, so only a lit screen keeps the CPU on until playback starts.
    ...(hasFullScreen
      ? { fullScreenAction: { id: 'alarm', launchActivity: ALARM_ACTIVITY } }
      : { lightUpScreen: true }),
  };
}

function createAndroidOptions(
  reminder: ReminderNotification,
  environment: AndroidEnvironment,
): NotificationAndroid {
  return {
    smallIcon: 'notification_icon',
    visibility: AndroidVisibility.PUBLIC,
    defaults: [AndroidDefaults.VIBRATE],
    // The title is relative to the trigger's time, which a reboot can leave hours in the past.
    timestamp: reminder.triggerTimestampMs,
    showTimestamp: true,
    timeoutAfter: getDisplayDurationMs(reminder),
    pressAction: { id: 'default', launchActivity: 'default' },
    // Without `launchActivity`, an action does not open the app.
    actions: listReminderActions(reminder).map((action) => ({
      title: getActionTitle(action),
      pressAction: { id: action },
    })),
    ...createAlertOptions(reminder, environment),
  };
}

function createIosOptions(reminder: ReminderNotification): NotificationIOS {
  const actions = listReminderActions(reminder);
  const quietLevel = isPassive(reminder) ? 'passive' : 'active';
  return {
    interruptionLevel: isAlarm(reminder) ? 'timeSensitive' : quietLevel,
    ...(actions.length > 0 && { categoryId: getCategoryId(actions) }),
    ...(reminder.hasSound && { sound: `${CHIME_RESOURCE}.wav` }),
    // While the app is open, the alarm screen replaces the banner and plays the sound.
    foregroundPresentationOptions: {
      banner: !isAlarm(reminder) && !isPassive(reminder),
      list: true,
      sound: false,
      badge: false,
    },
  };
}

/** The library parses Android's text as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function createPayload(
  reminder: ReminderNotification,
  environment: DeliveryEnvironment,
): Notification {
  const { id, title, body } = reminder;
  const data = { reminder: JSON.stringify(reminder), environment: JSON.stringify(environment) };
  if (environment.platform === 'ios') {
    return { id, title, body, data, ios: createIosOptions(reminder) };
  }
  const android = createAndroidOptions(reminder, environment);
  return { id, title, body: escapeHtml(body), data, android };
}

export function createTrigger(
  reminder: ReminderNotification,
  environment: DeliveryEnvironment,
): TimestampTrigger {
  const trigger = { type: TriggerType.TIMESTAMP, timestamp: reminder.triggerTimestampMs } as const;
  if (environment.platform === 'ios') return trigger;
  const exactType = isAlarm(reminder)
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  const type = environment.hasExactAlarms ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { ...trigger, alarmManager: { type } };
}

/** Returns undefined if `payload` does not carry a valid reminder. */
export function parsePayload(payload: Notification | undefined): ReminderNotification | undefined {
  const json = payload?.data?.reminder;
  if (typeof json !== 'string') return undefined;
  return reminderNotificationSchema.safeParse(parseJson(json)).data;
}

export function matchesEnvironment(
  payload: Notification,
  environment: DeliveryEnvironment,
): boolean {
  return payload.data?.environment === JSON.stringify(environment);
}
