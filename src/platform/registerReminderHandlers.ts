import { AppRegistry, Platform } from 'react-native';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';

import { isAlarm, isAlarmLate, listReminderActions } from '../core/reminders/alarmRules';
import type { ReminderNotification } from '../core/reminders/reminderNotificationSchema';
import { settingsDocument } from '../data/collections/settings';
import { createFormatters } from '../domain/i18n/createFormatters';
import { handleReminderAction, postponeAlarm } from '../domain/reminders/handleReminderAction';
import { replaceAlarmWithNotice } from '../domain/reminders/replaceAlarmWithNotice';
import { runAlarm } from '../domain/reminders/runAlarm';
import type { Services } from '../domain/services/Services';
import { CHANNEL_IDS } from './notificationChannels';
import { parsePayload } from './notificationPayloads';
import { refreshInBackground } from './refreshInBackground';

/** Started by plugins/android/alarm/RescheduleWorker.kt. */
const RESCHEDULE_TASK_NAME = 'RescheduleReminders';
/** Long enough for the previous alarm's service to stop. */
const SERVICE_RETRY_DELAY_MS = 3000;

/** A background launch has no screen to select the language of action titles and channel names. */
async function applyStoredLanguage({ repository, deviceLocale }: Services): Promise<void> {
  const settings = await repository
    .load(settingsDocument)
    .catch(() => settingsDocument.defaultValue);
  createFormatters(deviceLocale, settings);
}

async function runAlarmService(services: Services, payload: Notification): Promise<void> {
  try {
    const alarm = parsePayload(payload);
    // Android starts the service even if its notification is blocked. Nothing could stop the sound.
    const isVisible =
      (await services.scheduler.canNotify()) &&
      !(await notifee.isChannelBlocked(CHANNEL_IDS.alarms));
    await applyStoredLanguage(services);
    if (alarm && isVisible) await runAlarm(services, alarm);
  } finally {
    await notifee.stopForegroundService();
  }
}

/** The library drops an alarm while another one's service runs. The newer alarm takes over. */
async function retryDroppedAlarm(services: Services, alarm: ReminderNotification): Promise<void> {
  if (isAlarmLate(alarm, services.clock.getNowMs())) return replaceAlarmWithNotice(services, alarm);
  services.reminderStore.getState().activeAlarm?.stop();
  await notifee.stopForegroundService();
  await postponeAlarm(services, alarm, SERVICE_RETRY_DELAY_MS);
}

async function handleAlarmEvent(
  services: Services,
  { type, detail }: Event,
  alarm: ReminderNotification,
): Promise<void> {
  const isLate = isAlarmLate(alarm, services.clock.getNowMs());
  if (Platform.OS === 'ios') {
    // iOS reports a delivery only while the app is open.
    const isShown = type === EventType.DELIVERED || (type === EventType.PRESS && !isLate);
    if (isShown) await runAlarm(services, alarm);
  } else if (type === EventType.FG_ALREADY_EXIST) {
    await retryDroppedAlarm(services, alarm);
  } else if (type === EventType.DELIVERED && isLate) {
    // The service's task handles a late alarm of its own.
    if (!detail.notification?.android?.asForegroundService) {
      await replaceAlarmWithNotice(services, alarm);
    }
  }
}

async function handleEvent(services: Services, event: Event): Promise<void> {
  const { type, detail } = event;
  if (type === EventType.TRIGGER_NOTIFICATION_CREATED) return;
  if (type === EventType.APP_BLOCKED) return refreshInBackground(services);
  const reminder = parsePayload(detail.notification);
  if (!reminder) return;
  await applyStoredLanguage(services);

  if (type === EventType.ACTION_PRESS) {
    const action = listReminderActions(reminder).find((name) => name === detail.pressAction?.id);
    if (action) await handleReminderAction(services, reminder, action);
    // On iOS, an action is the only chance to extend the schedule while the app is closed.
    return refreshInBackground(services);
  }
  await Promise.all([
    isAlarm(reminder) && handleAlarmEvent(services, event, reminder),
    type === EventType.DELIVERED && refreshInBackground(services),
  ]);
}

export function registerReminderHandlers(services: Services): void {
  // React Native never reports a rejected headless task as finished, so these tasks do not reject.
  const onEvent = (event: Event): Promise<void> =>
    handleEvent(services, event).catch(console.error);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  if (Platform.OS !== 'android') return;
  notifee.registerForegroundService((payload) =>
    runAlarmService(services, payload).catch(console.error),
  );
  AppRegistry.registerHeadlessTask(RESCHEDULE_TASK_NAME, () => () => refreshInBackground(services));
}
