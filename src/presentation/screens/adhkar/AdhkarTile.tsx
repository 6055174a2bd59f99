import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuranPreload } from '../quran/useQuranPreload';
import { OpenPalmsIcon } from './OpenPalmsIcon';

export function AdhkarTile(): ReactElement {
  // Both lists begin with Quranic passages.
  useQuranPreload('text');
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
