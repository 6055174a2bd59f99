import type { Services } from '../services/Services';
import { getToday } from '../time/displayTime';
import { createNotification, loadNotificationContext } from './createNotification';
import { enqueueSchedulerTask } from './enqueueSchedulerTask';

/** Long enough to lock the phone. */
export const TEST_DELAY_SECONDS = 10;

/** Schedules a real trigger, so that the test takes the same path as a reminder. */
export function sendTestReminder(
  services: Services,
  reminderType: 'GENTLE' | 'ADHAN',
): Promise<void> {
  return enqueueSchedulerTask(services, async () => {
    const context = await loadNotificationContext(services);
    const triggerTimestampMs = services.clock.getNowMs() + TEST_DELAY_SECONDS * 1000;
    await services.scheduler.scheduleOne(
      createNotification(
        {
          id: 'test',
          origin: 'TEST',
          reminderType,
          // Selects the standard recording. A test never shows or logs a prayer.
          prayer: 'DHUHR',
          date: getToday(services, context.settings),
          triggerTimestampMs,
          prayerTimestampMs: triggerTimestampMs,
        },
        context,
      ),
    );
  });
}
