import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { roundBearing } from '../../../core/qibla/angles';
import { calculateQibla } from '../../../core/qibla/calculateQibla';
import { hasLocation, type Coordinates } from '../../../core/settings/settingsSchema';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NoLocationState } from '../../components/NoLocationState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { QiblaCompass } from './QiblaCompass';

function QiblaDirection({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t, formatInteger } = useFormatters();
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  const { bearingDegrees, distanceKm, isAtKaaba, isNearKaaba } = calculateQibla(coordinates);
  if (isAtKaaba) {
    return (
      <EmptyState
        icon="kaaba"
        title={t('qibla.atKaaba.title')}
        message={t('qibla.atKaaba.message')}
      />
    );
  }

  const distance =
    distanceKm < 1
      ? t('qibla.metres', { value: formatInteger(Math.round(distanceKm * 100) * 10) })
      : t('qibla.kilometres', { value: formatInteger(Math.round(distanceKm)) });
  return (
    <>
      {isNearKaaba && <Notice icon="kaaba" tone="accent" message={t('qibla.nearKaaba')} />}
      <View accessible className="py-2">
        <Text
          variant="numeral"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={{ writingDirection: 'ltr' }}
        >
          {`${roundBearing(bearingDegrees)}°`}
        </Text>
        <Text color="textSecondary" align="center">
          {[t('qibla.fromNorth'), t('qibla.distance', { distance })].join(separator)}
        </Text>
      </View>
      <QiblaCompass coordinates={coordinates} bearingDegrees={bearingDegrees} />
    </>
  );
}

export function QiblaScreen(): ReactElement {
  const { t } = useFormatters();
  const navigation = useNavigation();
  const settings = useSettings();

  const locationButton = hasLocation(settings) && (
    <IconButton
      icon="location-dot"
      label={t('qibla.changeLocation')}
      onPress={() => navigation.navigate('Location')}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('qibla.title')}
          subtitle={settings.placeName}
          actions={locationButton}
        />
      }
    >
      {hasLocation(settings) ? (
        <QiblaDirection coordinates={settings} />
      ) : (
        <NoLocationState message={t('qibla.noLocation')} />
      )}
    </Screen>
  );
}
