import type { ReminderNotification } from '../src/core/reminders/reminderNotificationSchema';

export const ASR_TIME = '2027-01-11T13:56:00Z';
export const ASR_MS = Date.parse(ASR_TIME);

/** Returns an Adhan for Asr that fires at `ASR_TIME`. */
export function createReminderNotification(
  changes: Partial<ReminderNotification> = {},
): ReminderNotification {
  return {
    id: '2027-01-11/ASR/ADHAN',
    prayer: 'ASR',
    date: '2027-01-11',
    reminderType: 'ADHAN',
    triggerTimestampMs: ASR_MS,
    prayerTimestampMs: ASR_MS,
    origin: 'SCHEDULE',
    title: 'Time for Asr',
    body: '13:56 · London',
    hasSound: true,
    ...changes,
  };
}
