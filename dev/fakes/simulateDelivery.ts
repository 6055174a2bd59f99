import { isAlarm } from '../../src/core/reminders/alarmRules';
import type { ReminderNotification } from '../../src/core/reminders/reminderNotificationSchema';
import { rescheduleReminders } from '../../src/domain/reminders/rescheduleReminders';
import { runAlarm } from '../../src/domain/reminders/runAlarm';
import type { Services } from '../../src/domain/services/Services';

/** Does what the phone's handlers do when a trigger fires. */
export function simulateDelivery(services: Services, notification: ReminderNotification): void {
  if (isAlarm(notification)) void runAlarm(services, notification);
  void rescheduleReminders(services);
}
