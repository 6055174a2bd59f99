import { serializeBackupFile } from '../../core/backup/backupFile';
import type { IsoDate } from '../../core/time/isoDate';
import { readCollections } from '../../data/backup/readCollections';
import { backupStateDocument } from '../../data/collections/backup';
import { settingsDocument } from '../../data/collections/settings';
import type { ProgressListener } from '../../data/storage/processInBatches';
import { updateDocument } from '../../data/storage/records';
import { requestJournalAccess } from '../journal/journalLock';
import type { Services } from '../services/Services';
import { getToday } from '../time/displayTime';

export interface CreatedBackup {
  exportDate: IsoDate;
  text: string;
  /** The collections of which `text` lacks a part. The user must be told before it is shared. */
  incompleteCollectionNames: string[];
}

/** Resolves to null if `includesJournal` is true and authentication is refused. */
export async function createBackup(
  services: Services,
  includesJournal: boolean,
  onProgress?: ProgressListener,
): Promise<CreatedBackup | null> {
  if (includesJournal && !(await requestJournalAccess(services))) return null;
  const { repository } = services;
  const { collections, incompleteCollectionNames } = await readCollections(
    repository,
    includesJournal,
    onProgress,
  );
  const settings = await repository
    .load(settingsDocument)
    .catch(() => settingsDocument.defaultValue);
  const exportDate = getToday(services, settings);
  const text = serializeBackupFile({ exportDate, collections });
  return { exportDate, text, incompleteCollectionNames };
}

/** Neither platform reports whether the user saved the file, so a closed share sheet counts. */
export async function shareBackup(
  { backupFileService, repository }: Services,
  { exportDate, text }: CreatedBackup,
): Promise<void> {
  try {
    await backupFileService.shareFile(`bayn-backup-${exportDate}.json`, text);
  } finally {
    await backupFileService.deleteTemporaryFiles();
  }
  await updateDocument(repository, backupStateDocument, { lastExportDate: exportDate });
}
