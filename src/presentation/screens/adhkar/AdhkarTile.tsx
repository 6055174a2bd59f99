import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { OpenPalmsIcon } from './OpenPalmsIcon';

export function AdhkarTile(): ReactElement {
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
