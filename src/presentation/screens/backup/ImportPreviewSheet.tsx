import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ValidatedBackup } from '../../../data/backup/validateBackup';
import { journalEntryCollection } from '../../../data/collections/journal';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { COLLECTION_NAMES } from './backupMessages';

interface ImportPreviewSheetProps {
  backup: ValidatedBackup;
  onConfirm: () => void;
  onClose: () => void;
}

function CountRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
      <Text className="flex-1">{label}</Text>
      <Text isTabular weight="semibold">
        {value}
      </Text>
    </View>
  );
}

export function ImportPreviewSheet({
  backup,
  onConfirm,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const { t, formatDate, formatInteger } = useFormatters();
  const { exportDate, includesJournal, recordCounts } = backup;
  // The journal is always listed, because an empty one replaces the current one and an absent one does not.
  const listedNames = COLLECTION_NAMES.filter(
    (name) => recordCounts[name] || name === journalEntryCollection.name,
  );
  return (
    <Sheet
      title={t('backup.import.previewTitle')}
      subtitle={t('backup.import.exportDate', { date: formatDate(exportDate, 'long') })}
      onClose={onClose}
      footer={<Button label={t('backup.import.confirm')} onPress={onConfirm} />}
    >
      <Notice
        tone="accent"
        message={t(`backup.import.${includesJournal ? 'replacesAll' : 'keepsJournal'}`)}
      />
      <ListCard>
        <CountRow label={t('backup.collections.settings')} value={t('backup.import.included')} />
        {listedNames.map((name) => {
          const count = recordCounts[name];
          const value = count === undefined ? t('backup.import.notIncluded') : formatInteger(count);
          return <CountRow key={name} label={t(`backup.collections.${name}`)} value={value} />;
        })}
      </ListCard>
    </Sheet>
  );
}
