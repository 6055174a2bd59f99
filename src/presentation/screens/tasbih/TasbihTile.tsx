import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { BeadsIcon } from './BeadsIcon';
import { getCounterName, useTasbihCounters } from './useTasbihCounters';

export function TasbihTile(): ReactElement {
  const { t, formatInteger } = useFormatters();
  const navigation = useNavigation();
  const { selectedCounter } = useTasbihCounters();
  const name = getCounterName(t, selectedCounter);
  const { count } = selectedCounter;
  return (
    <FeatureTile
      icon={BeadsIcon}
      title={t('tasbih.title')}
      subtitle={count > 0 ? `${name} · ${formatInteger(count)}` : name}
      onPress={() => navigation.navigate('Tasbih')}
    />
  );
}
