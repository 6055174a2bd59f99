import { calculateDistanceKm } from '../geo/calculateDistanceKm';
import { RADIANS_PER_DEGREE } from '../prayer/solarPosition';
import type { Coordinates } from '../settings/settingsSchema';
import { normalizeDegrees } from './angles';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };
const AT_KAABA_RADIUS_KM = 0.1;
/** Inside this radius, the error of a city's or an approximate position exceeds a few degrees. */
const NEAR_KAABA_RADIUS_KM = 30;

export interface Qibla {
  /** The great-circle initial bearing, clockwise from true north, in [0, 360). */
  bearingDegrees: number;
  distanceKm: number;
  /** If true, `bearingDegrees` has no meaning. */
  isAtKaaba: boolean;
  isNearKaaba: boolean;
}

export function calculateQibla(coordinates: Coordinates): Qibla {
  const latitude = coordinates.latitude * RADIANS_PER_DEGREE;
  const kaabaLatitude = KAABA.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (KAABA.longitude - coordinates.longitude) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(longitudeDelta),
    Math.cos(latitude) * Math.tan(kaabaLatitude) - Math.sin(latitude) * Math.cos(longitudeDelta),
  );
  const distanceKm = calculateDistanceKm(coordinates, KAABA);
  return {
    bearingDegrees: normalizeDegrees(bearing / RADIANS_PER_DEGREE),
    distanceKm,
    isAtKaaba: distanceKm < AT_KAABA_RADIUS_KM,
    isNearKaaba: distanceKm < NEAR_KAABA_RADIUS_KM,
  };
}
