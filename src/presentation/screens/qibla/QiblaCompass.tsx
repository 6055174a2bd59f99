import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { roundBearing } from '../../../core/qibla/angles';
import type { Coordinates } from '../../../core/settings/settingsSchema';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { CompassDial } from './CompassDial';
import { GuidancePill } from './GuidancePill';
import { useCompass } from './useCompass';

interface QiblaCompassProps {
  coordinates: Coordinates;
  bearingDegrees: number;
}

export function QiblaCompass({ coordinates, bearingDegrees }: QiblaCompassProps): ReactElement {
  const { t } = useFormatters();
  const { width, height } = useWindowDimensions();
  const { isAvailable, guidance, needsCalibration, headingDegrees } = useCompass(
    coordinates,
    bearingDegrees,
  );

  if (!isAvailable) {
    return (
      <EmptyState
        icon="compass"
        tone="neutral"
        title={t('qibla.noSensor.title')}
        message={t('qibla.noSensor.message', { degrees: roundBearing(bearingDegrees) })}
      />
    );
  }

  const status = guidance === 'ALIGNED' && needsCalibration ? 'APPROXIMATE' : guidance;
  return (
    <View className="gap-5">
      {width > height && (
        <Notice icon="mobile-screen" tone="accent" message={t('qibla.landscape')} />
      )}
      <CompassDial
        headingDegrees={headingDegrees}
        bearingDegrees={bearingDegrees}
        hasHeading={guidance !== null}
        isAligned={status === 'ALIGNED'}
      />
      <GuidancePill status={status ?? 'WAITING'} />
      <View aria-live="polite">
        {needsCalibration ? (
          <ListCard>
            <ListRow
              icon="infinity"
              tone="accent"
              title={t('qibla.calibration.title')}
              subtitle={t('qibla.calibration.message')}
            />
          </ListCard>
        ) : (
          <Text variant="caption" color="textSecondary" align="center">
            {t('qibla.tip')}
          </Text>
        )}
      </View>
    </View>
  );
}
