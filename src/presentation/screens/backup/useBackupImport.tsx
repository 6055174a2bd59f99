import { useState, type ReactElement } from 'react';

import { BackupError } from '../../../core/backup/BackupError';
import type { ValidatedBackup } from '../../../data/backup/validateBackup';
import { importBackup, pickBackup } from '../../../domain/backup/importBackup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { formatRejection } from './backupMessages';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { useBackupOperation } from './useBackupOperation';

interface BackupImport {
  chooseFile(): void;
  /** The preview, progress and error dialogs, for the caller to render. */
  overlays: ReactElement;
}

export function useBackupImport(onImported?: () => void): BackupImport {
  const { t } = useFormatters();
  const services = useServices();
  const { progressDialog, runOperation } = useBackupOperation();
  const [backup, setBackup] = useState<ValidatedBackup | null>(null);
  const [rejection, setRejection] = useState<BackupError | null>(null);

  function chooseFile(): void {
    setRejection(null);
    void runOperation('backup.import.checking', 'backup.import.failed', async (onProgress) => {
      try {
        setBackup(await pickBackup(services, onProgress));
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        setRejection(error);
      }
    });
  }

  function startImport(confirmedBackup: ValidatedBackup): void {
    setBackup(null);
    void runOperation('backup.import.progress', 'backup.import.failed', async (onProgress) => {
      if (!(await importBackup(services, confirmedBackup, onProgress)))
        return 'backup.notAuthenticated';
      onImported?.();
      return 'backup.import.succeeded';
    });
  }

  const overlays = (
    <>
      {backup && (
        <ImportPreviewSheet
          backup={backup}
          onConfirm={() => startImport(backup)}
          onClose={() => setBackup(null)}
        />
      )}
      {rejection && (
        <ConfirmDialog
          title={t('backup.rejection.title')}
          message={formatRejection(t, rejection)}
          confirmLabel={t('backup.rejection.chooseAnother')}
          cancelLabel={t('common.actions.close')}
          onConfirm={chooseFile}
          onCancel={() => setRejection(null)}
        />
      )}
      {progressDialog}
    </>
  );
  return { chooseFile, overlays };
}
