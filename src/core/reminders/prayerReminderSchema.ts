import { z } from 'zod';

import { PRAYERS, type Prayer } from '../prayer/prayerNames';

export const REMINDER_MODES = ['OFF', 'GENTLE', 'ADHAN'] as const;
export const MAX_MINUTES_BEFORE = 60;

const reminderPreferenceSchema = z.object({
  mode: z.enum(REMINDER_MODES),
  minutesBefore: z.int().min(0).max(MAX_MINUTES_BEFORE),
});

export const reminderPreferencesSchema = z.record(z.enum(PRAYERS), reminderPreferenceSchema);

export type ReminderPreference = z.infer<typeof reminderPreferenceSchema>;
export type ReminderPreferences = z.infer<typeof reminderPreferencesSchema>;
export type ReminderMode = ReminderPreference['mode'];
export type PrayerReminder = ReminderPreference & { prayer: Prayer };

export function createUniformPreferences(preference: ReminderPreference): ReminderPreferences {
  return {
    FAJR: preference,
    DHUHR: preference,
    ASR: preference,
    MAGHRIB: preference,
    ISHA: preference,
  };
}

export function listPrayerReminders(preferences: ReminderPreferences): PrayerReminder[] {
  return PRAYERS.map((prayer) => ({ prayer, ...preferences[prayer] }));
}
