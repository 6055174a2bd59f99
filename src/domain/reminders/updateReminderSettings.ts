import type { ReminderPreferences } from '../../core/reminders/prayerReminderSchema';
import { adhanAudioDocument, reminderPreferencesDocument } from '../../data/collections/reminders';
import { settingsDocument } from '../../data/collections/settings';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getToday } from '../time/displayTime';

export function updateReminderPreferences(
  { repository }: Services,
  changes: Partial<ReminderPreferences>,
): Promise<void> {
  return updateDocument(repository, reminderPreferencesDocument, changes);
}

export async function setMutedUntilTomorrow(services: Services, isMuted: boolean): Promise<void> {
  const today = getToday(services, await services.repository.load(settingsDocument));
  await updateDocument(services.repository, adhanAudioDocument, {
    mutedThroughDate: isMuted ? today : null,
  });
}
