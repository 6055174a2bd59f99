import type { Coordinates, Location } from '../settings/settingsSchema';
import { getUtcOffsetMinutes } from '../time/getUtcOffsetMinutes';
import {
  addDays,
  DAY_MS,
  getUtcMidnightMs,
  MINUTE_MS,
  SUPPORTED_DATE_RANGE,
} from '../time/isoDate';
import type { IsoDate } from '../time/isoDate';
import { findHourAngleInstant } from './solarPosition';

/** The span between two solar midnights at one location. */
export interface SolarDay extends Coordinates {
  /** The date in local mean solar time. Beside the date line it differs from the civil date. */
  solarDate: IsoDate;
  startMs: number;
  noonMs: number;
  /** Equals `startMs` of the next day. */
  endMs: number;
}

/** Returns the solar day that belongs to the civil `date` in `location.timezone`. */
export function getSolarDay(date: IsoDate, location: Location): SolarDay {
  // adhan is a day early at longitude -180, which is the same meridian as 180.
  const longitude = location.longitude === -180 ? 180 : location.longitude;
  const solarOffsetMs = (longitude / 360) * DAY_MS;
  // One offset serves all dates, so that a clock change never repeats or skips a solar day.
  const civilOffsetMs =
    getUtcOffsetMinutes(getUtcMidnightMs(SUPPORTED_DATE_RANGE.end), location.timezone) * MINUTE_MS;
  const solarDate = addDays(date, Math.round((solarOffsetMs - civilOffsetMs) / DAY_MS));
  const meanMidnightMs = getUtcMidnightMs(solarDate) - Math.round(solarOffsetMs);
  return {
    latitude: location.latitude,
    longitude,
    solarDate,
    startMs: findHourAngleInstant(meanMidnightMs, longitude, 180),
    noonMs: findHourAngleInstant(meanMidnightMs + DAY_MS / 2, longitude, 0),
    endMs: findHourAngleInstant(meanMidnightMs + DAY_MS, longitude, 180),
  };
}
