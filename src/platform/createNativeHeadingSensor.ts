import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { HeadingSample, Vector } from '../core/qibla/calculateMagneticHeading';
import type { HeadingSensor } from '../domain/services/HeadingSensor';
import { subscribeToForeground } from './subscribeToForeground';

const UPDATE_INTERVAL_MS = 50;

/** expo-sensors passes on each platform's sign: face up, z is +1 g on Android and -1 g on iOS. */
function convertToUpVector({ x, y, z }: Vector): Vector {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

/** Returns a function that stops the sensors. */
function startSensors(listener: (sample: HeadingSample) => void): () => void {
  let up: Vector | null = null;
  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener((acceleration) => {
      up = convertToUpVector(acceleration);
    }),
    // Both platforms report the calibrated field in microteslas, and `timestamp` in seconds.
    Magnetometer.addListener(({ x, y, z, timestamp }) => {
      if (up) listener({ magneticField: { x, y, z }, up, timestampMs: timestamp * 1000 });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createNativeHeadingSensor(): HeadingSensor {
  return {
    isAvailable: () =>
      Promise.all([Magnetometer.isAvailableAsync(), Accelerometer.isAvailableAsync()]).then(
        (results) => results.every(Boolean),
        () => false,
      ),
    subscribe(listener) {
      let stopSensors = startSensors(listener);
      // When Android's alarm activity is destroyed, expo-sensors stops and does not resume.
      const unsubscribeFromForeground = subscribeToForeground(() => {
        stopSensors();
        stopSensors = startSensors(listener);
      });
      return () => {
        unsubscribeFromForeground();
        stopSensors();
      };
    },
  };
}
