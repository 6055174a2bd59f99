import { reminderPreferencesDocument } from '../../src/data/collections/reminders';
import type { SampleContext } from './SampleContext';

/** `reminders=mixed` chooses a mix of modes. It is optional, because an Adhan covers the screen. */
export function addRemindersSamples({ parameters, setDocument }: SampleContext): void {
  if (parameters.reminders !== 'mixed') return;
  setDocument(reminderPreferencesDocument, {
    FAJR: { mode: 'ADHAN', minutesBefore: 15 },
    DHUHR: { mode: 'GENTLE', minutesBefore: 10 },
    MAGHRIB: { mode: 'ADHAN', minutesBefore: 0 },
  });
}
