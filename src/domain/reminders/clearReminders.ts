import { adhanAudioDocument } from '../../data/collections/reminders';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { enqueueSchedulerTask } from './enqueueSchedulerTask';
import { RECORDINGS_DIRECTORY } from './recordings';

/**
 * Stops any alarm, removes every notification and deletes the imported recordings. While the
 * settings have a location, the next reschedule creates reminders again.
 */
export function clearReminders(services: Services): Promise<void> {
  const { reminderStore, scheduler, fileService, repository } = services;
  return enqueueSchedulerTask(services, async () => {
    reminderStore.getState().activeAlarm?.stop();
    await scheduler.cancelAll();
    await fileService.deleteStoredDirectory(RECORDINGS_DIRECTORY);
    await updateDocument(repository, adhanAudioDocument, adhanAudioDocument.defaultValue);
  });
}
