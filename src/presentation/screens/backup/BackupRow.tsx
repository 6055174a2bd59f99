import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useLastExportLabel } from './useLastExportLabel';

export function BackupRow(): ReactElement {
  const { t } = useFormatters();
  const { navigate } = useNavigation();
  const lastExportLabel = useLastExportLabel();
  return (
    <ListRow
      icon="box-archive"
      title={t('backup.title')}
      subtitle={lastExportLabel}
      onPress={() => navigate('Backup')}
    />
  );
}
