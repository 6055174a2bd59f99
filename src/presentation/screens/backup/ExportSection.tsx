import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createBackup, shareBackup, type CreatedBackup } from '../../../domain/backup/exportBackup';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { formatCollectionName } from './backupMessages';
import { useBackupOperation } from './useBackupOperation';
import { useLastExportLabel } from './useLastExportLabel';

export function ExportSection(): ReactElement {
  const { t } = useFormatters();
  const services = useServices();
  const lastExportLabel = useLastExportLabel();
  const { progressDialog, runOperation } = useBackupOperation();
  const [includesJournal, setIncludesJournal] = useState(true);
  const [incompleteBackup, setIncompleteBackup] = useState<CreatedBackup | null>(null);

  function startExport(): void {
    void runOperation('backup.export.progress', 'backup.export.failed', async (onProgress) => {
      const backup = await createBackup(services, includesJournal, onProgress);
      if (!backup) return 'backup.export.notAuthenticated';
      if (backup.incompleteCollectionNames.length > 0) setIncompleteBackup(backup);
      else await shareBackup(services, backup);
    });
  }

  function shareIncompleteBackup(backup: CreatedBackup): void {
    setIncompleteBackup(null);
    void runOperation('backup.export.progress', 'backup.export.failed', async () => {
      await shareBackup(services, backup);
    });
  }

  return (
    <>
      <ListCard>
        <ListRow icon="box-archive" title={lastExportLabel} subtitle={t('backup.introduction')} />
        <SwitchRow
          title={t('backup.export.includeJournal')}
          value={includesJournal}
          onChange={setIncludesJournal}
        />
        <View className="gap-3 p-4">
          <Notice icon="lock-open" message={t('backup.export.unencrypted')} />
          <Button
            icon="arrow-up-from-bracket"
            label={t('backup.export.action')}
            onPress={startExport}
          />
        </View>
      </ListCard>
      {incompleteBackup && (
        <ConfirmDialog
          title={t('backup.export.incompleteTitle')}
          message={t('backup.export.incompleteMessage', {
            names: incompleteBackup.incompleteCollectionNames
              .map((name) => formatCollectionName(t, name))
              .join(t('common.listSeparator')),
          })}
          confirmLabel={t('backup.export.incompleteAction')}
          onConfirm={() => shareIncompleteBackup(incompleteBackup)}
          onCancel={() => setIncompleteBackup(null)}
        />
      )}
      {progressDialog}
    </>
  );
}
