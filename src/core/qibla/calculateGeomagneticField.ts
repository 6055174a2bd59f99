import { calculateMagneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { Coordinates } from '../settings/settingsSchema';
import { DAY_MS } from '../time/isoDate';

const YEAR_MS = 365.2425 * DAY_MS;
/** `MODEL_VALID_UNTIL` is exclusive. */
const LAST_MODEL_YEAR = MODEL_VALID_UNTIL - 0.001;

export interface GeomagneticField {
  /** The angle from true north to magnetic north; positive is east. */
  declinationDegrees: number;
  strengthMicrotesla: number;
}

/**
 * Evaluates the World Magnetic Model at sea level. Outside the model's validity it uses the nearest
 * valid date, so that a wrong clock cannot extrapolate the field without bound.
 */
export function calculateGeomagneticField(
  { latitude, longitude }: Coordinates,
  nowMs: number,
): GeomagneticField {
  const decimalYear = Math.min(Math.max(1970 + nowMs / YEAR_MS, MODEL_EPOCH), LAST_MODEL_YEAR);
  const { declination, f } = calculateMagneticField(decimalYear, latitude, longitude);
  return { declinationDegrees: declination, strengthMicrotesla: f / 1000 };
}
