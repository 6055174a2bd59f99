import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { roundBearing } from '../../../core/qibla/angles';
import { calculateQibla } from '../../../core/qibla/calculateQibla';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { FeatureTile } from '../../components/FeatureTile';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';

export function QiblaTile(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();

  function getSubtitle(): string {
    if (!hasLocation(settings)) return t('qibla.tile.noLocation');
    const { bearingDegrees, isAtKaaba } = calculateQibla(settings);
    if (isAtKaaba) return t('qibla.atKaaba.title');
    return t('qibla.tile.bearing', { degrees: roundBearing(bearingDegrees) });
  }

  return (
    <FeatureTile
      icon="kaaba"
      title={t('qibla.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Qibla')}
    />
  );
}
