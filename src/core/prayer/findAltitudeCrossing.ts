import type { SolarDay } from './solarDay';
import { calculateSolarAltitude } from './solarPosition';

export type SolarDirection = 'RISING' | 'SETTING';

/** The altitude of the sun's centre at sunrise and sunset, in degrees. */
export const HORIZON_ALTITUDE = -0.833;
const PRECISION_MS = 1000;

/**
 * Returns the instant at which the sun passes `altitude` before (`RISING`) or after (`SETTING`)
 * solar noon, found by bisection. Returns null if the sun stays above or below `altitude`.
 */
export function findAltitudeCrossing(
  day: SolarDay,
  altitude: number,
  direction: SolarDirection,
): number | null {
  const isSunAbove = (instantMs: number): boolean =>
    calculateSolarAltitude(instantMs, day) > altitude;
  let aboveMs = day.noonMs;
  let belowMs = direction === 'RISING' ? day.startMs : day.endMs;
  if (!isSunAbove(aboveMs) || isSunAbove(belowMs)) {
    return null;
  }
  while (Math.abs(aboveMs - belowMs) > PRECISION_MS) {
    const middleMs = Math.round((aboveMs + belowMs) / 2);
    if (isSunAbove(middleMs)) {
      aboveMs = middleMs;
    } else {
      belowMs = middleMs;
    }
  }
  return belowMs;
}
