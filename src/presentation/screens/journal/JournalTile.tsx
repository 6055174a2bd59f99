import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { loadRecentEntries } from '../../../domain/journal/recentRecords';
import { FeatureTile } from '../../components/FeatureTile';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useIsLockEnabled } from './useIsLockEnabled';

export function JournalTile(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const { repository } = useServices();
  const today = useToday();

  async function openJournal(): Promise<void> {
    // With the recent entries cached, the list renders without a loading screen before it.
    await loadRecentEntries(repository, today);
    navigation.navigate('Journal');
  }

  return (
    <FeatureTile
      icon={useIsLockEnabled() ? 'lock' : 'feather'}
      title={t('journal.title')}
      subtitle={t('journal.subtitle')}
      onPress={openJournal}
    />
  );
}
