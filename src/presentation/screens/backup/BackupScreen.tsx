import { useEffect, useState, type ReactElement } from 'react';

import { eraseAllData } from '../../../domain/backup/eraseAllData';
import { restorePreviousData } from '../../../domain/backup/importBackup';
import { ListCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { ConfirmedActionRow } from './ConfirmedActionRow';
import { ExportSection } from './ExportSection';
import { ImportRow } from './ImportRow';

function useHasPreviousData(): boolean {
  const { repository } = useServices();
  const [hasPreviousData, setHasPreviousData] = useState(false);
  useEffect(() => {
    function readFlag(): void {
      repository.hasPreviousData().then(setHasPreviousData, () => setHasPreviousData(false));
    }
    readFlag();
    return repository.subscribe(readFlag);
  }, [repository]);
  return hasPreviousData;
}

export function BackupScreen(): ReactElement {
  const { t } = useFormatters();
  const hasPreviousData = useHasPreviousData();
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <ExportSection />
      <Section label={t('backup.import.section')}>
        <ListCard>
          <ImportRow />
          {hasPreviousData && (
            <ConfirmedActionRow
              textKey="backup.previous"
              icon="clock-rotate-left"
              action={restorePreviousData}
            />
          )}
        </ListCard>
      </Section>
      <Section label={t('backup.erase.section')}>
        <ListCard>
          <ConfirmedActionRow
            isDestructive
            textKey="backup.erase"
            icon="trash-can"
            action={eraseAllData}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
