import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLockEnabled } from './useIsLockEnabled';

export function JournalTile(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <FeatureTile
      icon={useIsLockEnabled() ? 'lock' : 'pen-nib'}
      title={t('journal.title')}
      subtitle={t('journal.subtitle')}
      onPress={() => navigation.navigate('Journal')}
    />
  );
}
