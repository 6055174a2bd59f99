import type { Location } from './settingsSchema';

/**
 * Two readings of the position in one city differ in their coordinates, and one city chosen in
 * two languages differs in `placeName`, so either match is sufficient.
 */
export function isSameLocation(first: Location, second: Location): boolean {
  const hasSameCoordinates =
    first.latitude === second.latitude && first.longitude === second.longitude;
  return (
    hasSameCoordinates ||
    (first.placeName === second.placeName && first.timezone === second.timezone)
  );
}
