import type { TFunction } from 'i18next';

import type { BackupError } from '../../../core/backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '../../../core/backup/backupFile';
import { backup } from '../../../core/i18n/en/backup';

type CollectionName = keyof typeof backup.collections;

export const COLLECTION_NAMES = Object.keys(backup.collections) as CollectionName[];

/** Returns `collectionName` itself if the app does not know it. */
export function formatCollectionName(t: TFunction, collectionName: string): string {
  const knownName = COLLECTION_NAMES.find((name) => name === collectionName);
  return knownName ? t(`backup.collections.${knownName}`) : collectionName;
}

export function formatRejection(t: TFunction, { code, location }: BackupError): string {
  const { collectionName = '', recordIndex = 0, field } = location;
  const cause = t(`backup.rejection.${code}`, {
    limit: MAX_BACKUP_MEGABYTES,
    collection: formatCollectionName(t, collectionName),
    recordNumber: recordIndex + 1,
  });
  const hint = field && t('backup.rejection.field', { field });
  return [cause, hint, t('backup.rejection.unchanged')].filter(Boolean).join(' ');
}
