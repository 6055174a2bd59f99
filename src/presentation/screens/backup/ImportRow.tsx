import { useState, type ReactElement } from 'react';

import { BackupError } from '../../../core/backup/BackupError';
import type { ValidatedBackup } from '../../../data/backup/validateBackup';
import { importBackup, pickBackup } from '../../../domain/backup/importBackup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { formatRejection } from './backupMessages';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { useBackupOperation } from './useBackupOperation';

export function ImportRow(): ReactElement {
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
    void runOperation('backup.import.progress', 'backup.import.failed', async (onProgress) =>
      (await importBackup(services, confirmedBackup, onProgress))
        ? 'backup.import.succeeded'
        : 'backup.notAuthenticated',
    );
  }

  return (
    <>
      <ListRow
        icon="file-import"
        title={t('backup.import.action')}
        subtitle={t('backup.import.subtitle')}
        onPress={chooseFile}
      />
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
}
