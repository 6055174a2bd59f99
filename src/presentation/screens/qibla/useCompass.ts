import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { calculateGeomagneticField } from '../../../core/qibla/calculateGeomagneticField';
import type { HeadingSample } from '../../../core/qibla/calculateMagneticHeading';
import {
  INITIAL_COMPASS_STATE,
  updateCompassState,
  type Guidance,
} from '../../../core/qibla/updateCompassState';
import type { Coordinates } from '../../../core/settings/settingsSchema';
import { useServices } from '../../hooks/useServices';

/** Some devices report a sensor that never delivers a sample. */
const FIRST_SAMPLE_TIMEOUT_MS = 4000;
/** Spans two samples at 20 Hz, so that one late sample does not stop the needle. */
const INTERPOLATION = { duration: 100, easing: Easing.linear };

interface CompassStatus {
  isAvailable: boolean;
  guidance: Guidance | null;
  needsCalibration: boolean;
}

const WAITING_STATUS: CompassStatus = {
  isAvailable: true,
  guidance: null,
  needsCalibration: false,
};
const UNAVAILABLE_STATUS: CompassStatus = { ...WAITING_STATUS, isAvailable: false };

/** Runs the sensors while the screen has focus. A sample re-renders only if it changes the status. */
export function useCompass(
  { latitude, longitude }: Coordinates,
  bearingDegrees: number,
): CompassStatus & { headingDegrees: SharedValue<number> } {
  const { clock, hapticFeedback, headingSensor } = useServices();
  const headingDegrees = useSharedValue(0);
  const [status, setStatus] = useState(WAITING_STATUS);

  useFocusEffect(
    useCallback(() => {
      const field = calculateGeomagneticField({ latitude, longitude }, clock.getNowMs());
      const target = { ...field, bearingDegrees };
      const timeout = setTimeout(() => setStatus(UNAVAILABLE_STATUS), FIRST_SAMPLE_TIMEOUT_MS);
      let state = INITIAL_COMPASS_STATE;
      let isFocused = true;
      let unsubscribe: (() => void) | undefined;

      function handleSample(sample: HeadingSample): void {
        clearTimeout(timeout);
        const previous = state;
        state = updateCompassState(previous, sample, target);
        const { headingDegrees: degrees, guidance, needsCalibration } = state;
        if (degrees !== null) {
          const isFirstHeading = previous.headingDegrees === null;
          headingDegrees.set(isFirstHeading ? degrees : withTiming(degrees, INTERPOLATION));
        }
        if (state.isConfirmed && !previous.isConfirmed) hapticFeedback.pulse('success');
        if (guidance !== previous.guidance || needsCalibration !== previous.needsCalibration) {
          setStatus({ isAvailable: true, guidance, needsCalibration });
        }
      }

      void headingSensor.isAvailable().then((isAvailable) => {
        if (!isFocused) return;
        setStatus(isAvailable ? WAITING_STATUS : UNAVAILABLE_STATUS);
        if (isAvailable) unsubscribe = headingSensor.subscribe(handleSample);
      });
      return () => {
        isFocused = false;
        clearTimeout(timeout);
        unsubscribe?.();
      };
    }, [bearingDegrees, clock, hapticFeedback, headingDegrees, headingSensor, latitude, longitude]),
  );

  return { ...status, headingDegrees };
}
