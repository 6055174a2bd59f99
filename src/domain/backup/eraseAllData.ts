import { StorageError } from '../../data/storage/StorageError';
import { requestJournalAccess } from '../journal/journalLock';
import { clearReminders } from '../reminders/clearReminders';
import { rescheduleReminders } from '../reminders/rescheduleReminders';
import type { Services } from '../services/Services';

/** Resolves to false, and changes nothing, if erasing a locked journal is not authenticated. */
export async function eraseAllData(services: Services): Promise<boolean> {
  if (!(await requestJournalAccess(services))) return false;
  // Files go first, because erasing the language setting can restart the app.
  await services.backupFileService.deleteTemporaryFiles();
  await clearReminders(services).catch((error: unknown) => {
    // An unreadable key must not prevent its own removal.
    if (!(error instanceof StorageError)) throw error;
  });
  await services.repository.eraseAll();
  // Cancels what was scheduled again while the settings still had a location.
  await rescheduleReminders(services);
  return true;
}
