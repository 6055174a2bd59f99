import { adhanAudioSchema } from '../../core/reminders/adhanAudioSchema';
import {
  createUniformPreferences,
  reminderPreferencesSchema,
} from '../../core/reminders/prayerReminderSchema';
import { defineDocument } from '../storage/defineCollection';

export const reminderPreferencesDocument = defineDocument({
  name: 'prayerReminders',
  schema: reminderPreferencesSchema,
  defaultValue: createUniformPreferences({ mode: 'GENTLE', minutesBefore: 0 }),
});

/** Device-only, because a backup does not contain the recordings' files. */
export const adhanAudioDocument = defineDocument({
  name: 'adhanAudio',
  schema: adhanAudioSchema,
  defaultValue: { standardRecording: null, fajrRecording: null, mutedThroughDate: null },
  isDeviceOnly: true,
});
