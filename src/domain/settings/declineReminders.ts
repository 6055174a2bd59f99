import { createUniformPreferences } from '../../core/reminders/prayerReminderSchema';
import { updateReminderPreferences } from '../reminders/updateReminderSettings';
import type { Services } from '../services/Services';

/**
 * Turns the reminders off if they would otherwise fire, as on Android 12 and earlier, which need no
 * permission. Without the permission they stay selected, so that Today's notice can request it.
 */
export async function declineReminders(services: Services): Promise<void> {
  if (!(await services.scheduler.canNotify())) return;
  await updateReminderPreferences(
    services,
    createUniformPreferences({ mode: 'OFF', minutesBefore: 0 }),
  );
}
