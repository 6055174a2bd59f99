import { HOUR_MS } from '../time/isoDate';
import { reminderNotificationSchema } from './reminderNotificationSchema';
import type { ReminderNotification } from './reminderNotificationSchema';

/** Android can hold back an inexact alarm for up to an hour. */
const DUE_GRACE_PERIOD_MS = HOUR_MS;

export interface ScheduleDiff {
  idsToCancel: string[];
  /** New and changed notifications. Creating one replaces the trigger with its id. */
  notificationsToCreate: ReminderNotification[];
}

interface DiffOptions {
  pending: readonly ReminderNotification[];
  desired: readonly ReminderNotification[];
  nowMs: number;
}

const FIELDS = reminderNotificationSchema.keyof().options;

/** Never cancels a snooze, a test or a trigger that is due and about to be delivered. */
export function diffSchedule({ pending, desired, nowMs }: DiffOptions): ScheduleDiff {
  const pendingById = new Map(pending.map((notification) => [notification.id, notification]));
  const desiredIds = new Set(desired.map(({ id }) => id));
  const isObsolete = ({ id, origin, triggerTimestampMs }: ReminderNotification): boolean =>
    triggerTimestampMs > nowMs
      ? origin === 'SCHEDULE' && !desiredIds.has(id)
      : triggerTimestampMs < nowMs - DUE_GRACE_PERIOD_MS;
  return {
    idsToCancel: pending.filter(isObsolete).map(({ id }) => id),
    notificationsToCreate: desired.filter((notification) => {
      const existing = pendingById.get(notification.id);
      return FIELDS.some((field) => existing?.[field] !== notification[field]);
    }),
  };
}
