import { AppState, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import { diffSchedule } from '../core/reminders/diffSchedule';
import type { ReminderNotification } from '../core/reminders/reminderNotificationSchema';
import type { DeviceLocale } from '../domain/services/DeviceLocale';
import type { Scheduler } from '../domain/services/Scheduler';
import { registerChannels } from './notificationChannels';
import {
  createPayload,
  createTrigger,
  matchesEnvironment,
  parsePayload,
  type DeliveryEnvironment,
} from './notificationPayloads';
import {
  getPrerequisiteStatus,
  openSystemSetting,
  readPermissions,
  requestPermission,
} from './notificationPermissions';

/** iOS holds 64 pending notifications. Notifee documents 50 for Android. */
const MAX_TRIGGER_COUNTS = { ios: 64, android: 50 };
/** Two snoozes, a test and the notice that asks the user to open the app. */
const RESERVED_TRIGGER_COUNT = 4;

async function canNotify(): Promise<boolean> {
  return (await readPermissions()).NOTIFICATIONS;
}

async function createTriggerNotification(
  reminder: ReminderNotification,
  environment: DeliveryEnvironment,
): Promise<void> {
  try {
    await notifee.createTriggerNotification(
      createPayload(reminder, environment),
      createTrigger(reminder, environment),
    );
  } catch (error) {
    // The library rejects a timestamp that has passed since the schedule was built.
    if (reminder.triggerTimestampMs > Date.now()) throw error;
  }
}

export function createNativeScheduler(deviceLocale: DeviceLocale): Scheduler {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // A force stop cancels Android's alarms, but the library still lists their triggers. Only a
  // launch follows a force stop, so each process sets every alarm once while it is visible.
  let areAlarmsVerified = platform === 'ios';

  async function prepareEnvironment(): Promise<DeliveryEnvironment> {
    await registerChannels();
    if (platform === 'ios') return { platform, timezone: deviceLocale.getPreferences().timezone };
    const { EXACT_ALARMS, FULL_SCREEN } = await readPermissions();
    return { platform, hasExactAlarms: EXACT_ALARMS, hasFullScreen: FULL_SCREEN };
  }

  async function scheduleAll(desired: readonly ReminderNotification[]): Promise<void> {
    const environment = await prepareEnvironment();
    const payloads = (await notifee.getTriggerNotifications()).map((item) => item.notification);
    const { idsToCancel, notificationsToCreate } = diffSchedule({
      pending: payloads.flatMap((payload) => parsePayload(payload) ?? []),
      desired,
      nowMs: Date.now(),
    });
    const unreadableIds = payloads.flatMap((payload) =>
      parsePayload(payload) ? [] : (payload.id ?? []),
    );
    const isPermitted = await canNotify();
    // iOS rejects new triggers without permission. A changed one must not keep its previous time.
    const outdatedIds = isPermitted ? [] : notificationsToCreate.map(({ id }) => id);
    const obsoleteIds = [...idsToCancel, ...unreadableIds, ...outdatedIds];
    if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
    if (!isPermitted) return;

    const mustVerifyAlarms = !areAlarmsVerified && AppState.currentState === 'active';
    const reusableIds = payloads
      .filter((payload) => !mustVerifyAlarms && matchesEnvironment(payload, environment))
      .map(({ id }) => id);
    for (const reminder of desired) {
      if (notificationsToCreate.includes(reminder) || !reusableIds.includes(reminder.id)) {
        await createTriggerNotification(reminder, environment);
      }
    }
    areAlarmsVerified ||= mustVerifyAlarms;
  }

  return {
    maxReminderCount: MAX_TRIGGER_COUNTS[platform] - RESERVED_TRIGGER_COUNT,
    canRunInBackground: platform === 'android',
    scheduleAll,
    async scheduleOne(reminder) {
      await createTriggerNotification(reminder, await prepareEnvironment());
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({ notification }) => parsePayload(notification) ?? []);
    },
    async display(reminder) {
      await notifee.displayNotification(createPayload(reminder, await prepareEnvironment()));
    },
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    canNotify,
    getPrerequisiteStatus,
    requestPermission,
    openSystemSetting,
  };
}
