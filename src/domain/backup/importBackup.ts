import { BackupError } from '../../core/backup/BackupError';
import { MAX_BACKUP_BYTES } from '../../core/backup/backupFile';
import { validateBackup, type ValidatedBackup } from '../../data/backup/validateBackup';
import { journalEntryCollection } from '../../data/collections/journal';
import { settingsDocument } from '../../data/collections/settings';
import type { ProgressListener } from '../../data/storage/processInBatches';
import type { DocumentPatch } from '../../data/storage/slots';
import { requestJournalAccess } from '../journal/journalLock';
import type { Services } from '../services/Services';

/** Resolves to null if the user cancels. Changes no data. Rejects with a `BackupError`. */
export async function pickBackup(
  { backupFileService }: Services,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup | null> {
  try {
    const file = await backupFileService.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('FILE_TOO_LARGE');
    return await validateBackup(await file.readText(), onProgress);
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('UNREADABLE');
  } finally {
    await backupFileService.deleteTemporaryFiles();
  }
}

/** `supporter` belongs to the device. Unreadable settings must not prevent their replacement. */
async function createSupporterPatch({ repository }: Services): Promise<DocumentPatch> {
  const { supporter } = await repository
    .load(settingsDocument)
    .catch(() => settingsDocument.defaultValue);
  return { document: settingsDocument, fields: { supporter } };
}

/** Resolves to false, and changes nothing, if replacing a locked journal is not authenticated. */
export async function importBackup(
  services: Services,
  { includesJournal, textsByCacheKey }: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<boolean> {
  if (includesJournal && !(await requestJournalAccess(services))) return false;
  const retainedCollections = includesJournal ? [] : [journalEntryCollection];
  await services.repository.replaceData(
    { textsByCacheKey, retainedCollections, onProgress },
    await createSupporterPatch(services),
  );
  return true;
}

/** Resolves to false, and changes nothing, if replacing a locked journal is not authenticated. */
export async function restorePreviousData(services: Services): Promise<boolean> {
  if (!(await requestJournalAccess(services))) return false;
  await services.repository.restorePreviousData(await createSupporterPatch(services));
  return true;
}
