import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';

import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { BeadsIcon } from './BeadsIcon';
import { getCounterName, useTasbihCounters } from './useTasbihCounters';

export function TasbihTile(): ReactElement {
  const { t, formatInteger } = useFormatters();
  const navigation = useNavigation();
  const { selectedCounter } = useTasbihCounters();
  const name = getCounterName(t, selectedCounter);
  // More stays mounted under the tasbih, whose count should paint first.
  const count = useDeferredValue(selectedCounter.count);
  return (
    <FeatureTile
      icon={BeadsIcon}
      title={t('tasbih.title')}
      subtitle={count > 0 ? `${name} · ${formatInteger(count)}` : name}
      onPress={() => navigation.navigate('Tasbih')}
    />
  );
}
