import type { Coordinates } from '../settings/settingsSchema';
import { DAY_MS } from '../time/isoDate';

// adhan does not export the sun's position. These are the low-accuracy solar formulas of Meeus's
// Astronomical Algorithms, which are accurate to about 0.01°.

export const RADIANS_PER_DEGREE = Math.PI / 180;
const J2000_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;

function sinDegrees(degrees: number): number {
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

function cosDegrees(degrees: number): number {
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

/** Both results are in degrees. `hourAngle` is 0 at the sun's transit and is not normalised. */
function calculateSolarAngles(
  instantMs: number,
  longitude: number,
): { declination: number; hourAngle: number } {
  const days = (instantMs - J2000_MS) / DAY_MS;
  const centuries = days / DAYS_PER_CENTURY;
  const meanAnomaly = 357.52911 + 35999.05029 * centuries;
  const lunarNode = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sinDegrees(lunarNode);
  const equationOfCenter =
    (1.914602 - 0.004817 * centuries) * sinDegrees(meanAnomaly) +
    0.019993 * sinDegrees(2 * meanAnomaly) +
    0.000289 * sinDegrees(3 * meanAnomaly);
  const eclipticLongitude =
    280.46646 + 36000.76983 * centuries + equationOfCenter - 0.00569 + nutation;
  const obliquity = 23.439291 - 0.0130042 * centuries + 0.00256 * cosDegrees(lunarNode);

  const rightAscension =
    Math.atan2(
      cosDegrees(obliquity) * sinDegrees(eclipticLongitude),
      cosDegrees(eclipticLongitude),
    ) / RADIANS_PER_DEGREE;
  const siderealTime = 280.46061837 + 360.98564736629 * days + nutation * cosDegrees(obliquity);
  return {
    declination:
      Math.asin(sinDegrees(obliquity) * sinDegrees(eclipticLongitude)) / RADIANS_PER_DEGREE,
    hourAngle: siderealTime + longitude - rightAscension,
  };
}

/** Returns the geometric altitude of the sun's centre in degrees. */
export function calculateSolarAltitude(instantMs: number, coordinates: Coordinates): number {
  const { declination, hourAngle } = calculateSolarAngles(instantMs, coordinates.longitude);
  const altitudeSine =
    sinDegrees(coordinates.latitude) * sinDegrees(declination) +
    cosDegrees(coordinates.latitude) * cosDegrees(declination) * cosDegrees(hourAngle);
  return Math.asin(Math.min(1, Math.max(-1, altitudeSine))) / RADIANS_PER_DEGREE;
}

/** Returns the instant nearest `estimateMs` with the sun at `targetHourAngle`: 0 is solar noon. */
export function findHourAngleInstant(
  estimateMs: number,
  longitude: number,
  targetHourAngle: number,
): number {
  const rotations = (calculateSolarAngles(estimateMs, longitude).hourAngle - targetHourAngle) / 360;
  return Math.round(estimateMs - (rotations - Math.round(rotations)) * DAY_MS);
}
