import type { Coordinates } from '../settings/settingsSchema';

const MEAN_EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateHaversine(angleDegrees: number): number {
  return Math.sin((angleDegrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance on a spherical Earth. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    calculateHaversine(to.latitude - from.latitude) +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      calculateHaversine(to.longitude - from.longitude);
  // Rounding can put `haversine` above 1 for antipodal points.
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
