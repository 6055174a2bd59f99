import type { Location } from '../../core/settings/settingsSchema';
import { isKnownTimezone } from '../../core/time/getUtcOffsetMinutes';
import { findTimezone } from '../../data/content/findTimezone';
import type { PositionFailure } from '../services/LocationProvider';
import type { Services } from '../services/Services';
import { createCoordinatesLocation } from './createLocation';

export type LocationResult = { status: 'FOUND'; location: Location } | { status: PositionFailure };

export async function findCurrentLocation({
  locationProvider,
  deviceLocale,
}: Services): Promise<LocationResult> {
  const result = await locationProvider.requestPosition();
  if (result.status !== 'FOUND') return result;
  // Some devices report a fixed offset such as GMT+03:00 in place of an IANA identifier.
  const deviceTimezone = deviceLocale.getPreferences().timezone;
  const timezone = isKnownTimezone(deviceTimezone)
    ? deviceTimezone
    : findTimezone(result.coordinates);
  return { status: 'FOUND', location: createCoordinatesLocation(result.coordinates, timezone) };
}
