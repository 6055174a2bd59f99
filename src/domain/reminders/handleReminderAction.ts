import { getSnoozeDurationMs, type ReminderAction } from '../../core/reminders/alarmRules';
import type { ReminderNotification } from '../../core/reminders/reminderNotificationSchema';
import { setPrayerMarked } from '../prayer/setPrayerMarked';
import type { Services } from '../services/Services';
import { enqueueSchedulerTask } from './enqueueSchedulerTask';

/** Schedules `alarm` again after `delayMs`, outside the schedule that rescheduling replaces. */
export function postponeAlarm(
  services: Services,
  alarm: ReminderNotification,
  delayMs: number,
): Promise<void> {
  return enqueueSchedulerTask(services, () =>
    services.scheduler.scheduleOne({
      ...alarm,
      id: `${alarm.date}/${alarm.prayer}/${alarm.reminderType}/SNOOZE`,
      origin: alarm.origin === 'TEST' ? 'TEST' : 'SNOOZE',
      triggerTimestampMs: services.clock.getNowMs() + delayMs,
    }),
  );
}

/** Handles a button of a notification or of the alarm screen. Every action ends the alarm. */
export async function handleReminderAction(
  services: Services,
  notification: ReminderNotification,
  action: ReminderAction,
): Promise<void> {
  const { reminderStore, repository, scheduler, clock } = services;
  const snoozeDurationMs = getSnoozeDurationMs(notification, clock.getNowMs());
  try {
    // Stored first, because Android may end the process once the alarm's service has stopped.
    if (action === 'SNOOZE' && snoozeDurationMs > 0) {
      await postponeAlarm(services, notification, snoozeDurationMs);
    }
  } finally {
    const { activeAlarm } = reminderStore.getState();
    if (activeAlarm?.notification.id === notification.id) activeAlarm.stop();
  }
  if (action === 'PRAYED') {
    const { date, prayer } = notification;
    await setPrayerMarked(services, { date, prayer, prayed: true });
    await repository.flush();
  }
  await scheduler.dismiss(notification.id);
}
