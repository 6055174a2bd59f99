import { rescheduleReminders } from '../domain/reminders/rescheduleReminders';
import type { Services } from '../domain/services/Services';
import { updateWidgets } from '../domain/widgets/updateWidgets';

/**
 * Each chance to run while the app is closed renews both the reminders and the widgets. It never
 * rejects, so that a failure of one does not end the headless task before the other is done.
 */
export async function refreshInBackground(services: Services): Promise<void> {
  await Promise.all([
    rescheduleReminders(services).catch(console.error),
    updateWidgets(services).catch(console.error),
  ]);
}
