import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useBackupImport } from './useBackupImport';

export function ImportRow(): ReactElement {
  const { t } = useFormatters();
  const { chooseFile, overlays } = useBackupImport();
  return (
    <>
      <ListRow
        icon="file-import"
        title={t('backup.import.action')}
        subtitle={t('backup.import.subtitle')}
        onPress={chooseFile}
      />
      {overlays}
    </>
  );
}
