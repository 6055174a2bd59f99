import type { ReminderNotification } from '../../core/reminders/reminderNotificationSchema';
import type { Services } from '../services/Services';

/** Leaves a quiet notification in place of an alarm that is late or was not answered. */
export async function replaceAlarmWithNotice(
  { scheduler }: Services,
  alarm: ReminderNotification,
): Promise<void> {
  await scheduler.dismiss(alarm.id);
  // Stopping Android's foreground service removes the notification that has the alarm's id.
  const id = `${alarm.id}/NOTICE`;
  await scheduler.display({ ...alarm, id, reminderType: 'NOTICE', hasSound: false });
}
