import type { Settings } from '../settings/settingsSchema';
import { DAY_MS, HOUR_MS } from '../time/isoDate';
import { calculateSolarEvents } from './calculateSolarEvents';
import type { SolarEvents } from './calculateSolarEvents';
import { findAltitudeCrossing, HORIZON_ALTITUDE } from './findAltitudeCrossing';
import type { SolarDay } from './solarDay';

export type SubstituteEvents = SolarEvents & { sunrise: number; sunset: number };

const LATITUDE_STEP_DEGREES = 0.5;
const MIN_DURATION_MS = 2 * HOUR_MS;

/**
 * Returns the events at the first latitude, in 0.5° steps from `day.latitude` toward the equator,
 * at which day and night each last at least two hours.
 */
export function calculateSubstituteEvents(day: SolarDay, settings: Settings): SubstituteEvents {
  const step = -Math.sign(day.latitude) * LATITUDE_STEP_DEGREES;
  // Terminates because every day meets the condition below 63° of latitude.
  for (let latitude = day.latitude; ; latitude += step) {
    const substituteDay = { ...day, latitude };
    const sunrise = findAltitudeCrossing(substituteDay, HORIZON_ALTITUDE, 'RISING');
    const sunset = findAltitudeCrossing(substituteDay, HORIZON_ALTITUDE, 'SETTING');
    if (sunrise === null || sunset === null) {
      continue;
    }
    const daylightMs = sunset - sunrise;
    if (Math.min(daylightMs, DAY_MS - daylightMs) >= MIN_DURATION_MS) {
      return { ...calculateSolarEvents(substituteDay, settings), sunrise, sunset };
    }
  }
}
