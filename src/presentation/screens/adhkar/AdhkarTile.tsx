import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { OpenPalmsIcon } from './OpenPalmsIcon';
import { useAdhkarPreload } from './useAdhkarPreload';

export function AdhkarTile(): ReactElement {
  useAdhkarPreload();
  const { t } = useFormatters();
  const navigation = useNavigation();
  return (
    <FeatureTile
      icon={OpenPalmsIcon}
      title={t('adhkar.title')}
      subtitle={t('adhkar.subtitle')}
      onPress={() => navigation.navigate('Adhkar')}
    />
  );
}
