import { z } from 'zod';

import { PRAYERS } from '../prayer/prayerNames';
import { isoDateSchema } from '../time/isoDate';

/** The system stores this with each trigger, so a later app version must still parse it. */
export const reminderNotificationSchema = z.object({
  id: z.string(),
  prayer: z.enum(PRAYERS),
  date: isoDateSchema,
  /** `NOTICE` replaces an alarm that is over. `REFRESH` asks the user to open the app. */
  reminderType: z.enum(['GENTLE', 'ADVANCE', 'ADHAN', 'SUHOOR', 'NOTICE', 'REFRESH']),
  triggerTimestampMs: z.number(),
  prayerTimestampMs: z.number(),
  /** Rescheduling replaces only the notifications whose origin is `SCHEDULE`. */
  origin: z.enum(['SCHEDULE', 'SNOOZE', 'TEST']),
  title: z.string(),
  body: z.string(),
  /** Whether the system plays the chime where the app cannot play the alarm itself. */
  hasSound: z.boolean(),
});

export type ReminderNotification = z.infer<typeof reminderNotificationSchema>;

/** A notification before its text and sound are chosen. */
export type ReminderOccurrence = Omit<ReminderNotification, 'title' | 'body' | 'hasSound'>;
