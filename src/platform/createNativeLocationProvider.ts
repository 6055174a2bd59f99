import { Location, LocationProfile, RequestPermissionsAccuracyOption } from 'expo-location/next';

import type { LocationProvider, PositionResult } from '../domain/services/LocationProvider';

const TIMEOUT_SECONDS = 10;
/** Both systems refresh an approximate position only a few times per hour. */
const MAX_POSITION_AGE_SECONDS = 20 * 60;

async function readPosition(): Promise<PositionResult> {
  const oldestTimestampMs = Date.now() - MAX_POSITION_AGE_SECONDS * 1000;
  const position = await Location.getPosition({
    // LOW_POWER would restrict Android's system provider to network positioning.
    profile: LocationProfile.DEFAULT,
    maxCachedAge: MAX_POSITION_AGE_SECONDS,
    timeout: TIMEOUT_SECONDS,
  });
  // On a timeout the library returns its cached position at any age, which can predate a journey.
  if (!position || position.timestamp < oldestTimestampMs) return { status: 'TIMEOUT' };
  const { latitude, longitude } = position.coordinates;
  return { status: 'FOUND', coordinates: { latitude, longitude } };
}

/** The library applies its timeout to each Android provider in turn; this bounds the total. */
async function readPositionWithTimeout(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<PositionResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'TIMEOUT' }), TIMEOUT_SECONDS * 1000);
  });
  try {
    return await Promise.race([readPosition(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export function createNativeLocationProvider(): LocationProvider {
  return {
    async requestPosition() {
      try {
        // Checked first, because iOS reports disabled services as a denied permission.
        if (!Location.hasLocationServicesEnabled()) return { status: 'DISABLED' };
        const permission = await Location.requestForegroundPermissions({
          accuracy: RequestPermissionsAccuracyOption.REDUCED,
        });
        return permission.granted ? await readPositionWithTimeout() : { status: 'DENIED' };
      } catch {
        return { status: 'UNAVAILABLE' };
      }
    },
  };
}
