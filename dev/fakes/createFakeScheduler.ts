import { diffSchedule } from '../../src/core/reminders/diffSchedule';
import { PREREQUISITES, type PrerequisiteStatus } from '../../src/core/reminders/prerequisites';
import type { ReminderNotification } from '../../src/core/reminders/reminderNotificationSchema';
import type { Clock } from '../../src/domain/services/Clock';
import type { Scheduler } from '../../src/domain/services/Scheduler';
import type { PreviewParameters } from '../PreviewParameters';

export interface FakeScheduler extends Scheduler {
  permissionRequestCount: number;
  status: PrerequisiteStatus;
  pending: Map<string, ReminderNotification>;
  displayed: Map<string, ReminderNotification>;
  /** Every trigger that has fired, in order. */
  delivered: ReminderNotification[];
}

/**
 * Fires each trigger when `clock` reaches it. `denied` lists the unmet prerequisites, separated by
 * commas; opening one's setting grants it. `platform=ios` selects iOS's limits.
 */
export function createFakeScheduler(
  { denied = '', platform }: PreviewParameters,
  clock: Clock,
  onDelivery: (notification: ReminderNotification) => void,
): FakeScheduler {
  const isIos = platform === 'ios';
  const status: PrerequisiteStatus = isIos
    ? { NOTIFICATIONS: true }
    : { NOTIFICATIONS: true, EXACT_ALARMS: true, FULL_SCREEN: true, BATTERY: true };
  for (const name of PREREQUISITES) {
    if (denied.split(',').includes(name)) status[name] = false;
  }
  const pending = new Map<string, ReminderNotification>();
  const displayed = new Map<string, ReminderNotification>();

  const scheduler: FakeScheduler = {
    permissionRequestCount: 0,
    status,
    pending,
    displayed,
    delivered: [],
    maxReminderCount: isIos ? 60 : 46,
    canRunInBackground: !isIos,
    async scheduleAll(notifications) {
      const { idsToCancel, notificationsToCreate } = diffSchedule({
        pending: [...pending.values()],
        desired: status.NOTIFICATIONS ? notifications : [],
        nowMs: clock.getNowMs(),
      });
      idsToCancel.forEach((id) => pending.delete(id));
      notificationsToCreate.forEach((notification) => pending.set(notification.id, notification));
    },
    scheduleOne: async (notification) => void pending.set(notification.id, notification),
    cancelAll: async () => [pending, displayed].forEach((notifications) => notifications.clear()),
    listPending: async () => [...pending.values()],
    display: async (notification) => void displayed.set(notification.id, notification),
    dismiss: async (id) => void displayed.delete(id),
    canNotify: async () => status.NOTIFICATIONS === true,
    getPrerequisiteStatus: async () => ({ ...status }),
    async requestPermission() {
      scheduler.permissionRequestCount += 1;
    },
    async openSystemSetting(prerequisite) {
      status[prerequisite] = true;
    },
  };

  clock.subscribe(() => {
    const dueNotifications = [...pending.values()]
      .filter(({ triggerTimestampMs }) => triggerTimestampMs <= clock.getNowMs())
      .sort((first, second) => first.triggerTimestampMs - second.triggerTimestampMs);
    for (const notification of dueNotifications) {
      pending.delete(notification.id);
      displayed.set(notification.id, notification);
      scheduler.delivered.push(notification);
      onDelivery(notification);
    }
  });
  return scheduler;
}
