import type { Prerequisite } from '../../core/reminders/prerequisites';
import type { Services } from '../services/Services';
import { rescheduleReminders } from './rescheduleReminders';

export async function requestNotificationPermission(services: Services): Promise<void> {
  await services.scheduler.requestPermission();
  await rescheduleReminders(services);
}

export async function requestPrerequisite(
  services: Services,
  prerequisite: Prerequisite,
): Promise<void> {
  await services.scheduler.openSystemSetting(prerequisite);
  await rescheduleReminders(services);
}
