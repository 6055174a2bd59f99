import { Coordinates, Madhab, PrayerTimes as AdhanPrayerTimes, Rounding } from 'adhan';

import type { AsrMethod, Settings } from '../settings/settingsSchema';
import { convertToDeviceDate } from '../time/isoDate';
import { findAltitudeCrossing, HORIZON_ALTITUDE } from './findAltitudeCrossing';
import type { SolarDirection } from './findAltitudeCrossing';
import { createMethodParameters } from './methodParameters';
import type { SolarDay } from './solarDay';
import { calculateSolarAltitude, RADIANS_PER_DEGREE } from './solarPosition';

/** Unrounded instants without adjustments. Null means that the event does not occur on this day. */
export interface SolarEvents {
  dawn: number | null;
  sunrise: number | null;
  noon: number;
  asr: number | null;
  sunset: number | null;
  /** The crossing of the method's Maghrib angle. Null if the method has none. */
  angleMaghrib: number | null;
  /** The crossing of the method's Isha angle. Null if the method has none. */
  dusk: number | null;
}

const SHADOW_FACTORS: Record<AsrMethod, number> = { STANDARD: 1, HANAFI: 2 };
const ADHAN_TOLERANCE_MS = 15_000;
/** Larger because adhan derives the noon shadow from the declination at 00:00 UTC. */
const ADHAN_ASR_TOLERANCE_MS = 60_000;

function calculateAdhanTimes(day: SolarDay, settings: Settings): AdhanPrayerTimes {
  const parameters = createMethodParameters(settings);
  parameters.madhab = settings.asr === 'HANAFI' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.methodAdjustments = { fajr: 0, sunrise: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };
  parameters.rounding = Rounding.None;
  const coordinates = new Coordinates(day.latitude, day.longitude);
  return new AdhanPrayerTimes(coordinates, convertToDeviceDate(day.solarDate), parameters);
}

/**
 * Returns `adhanTime` if the sun passes `altitude` within `toleranceMs` of it, and otherwise
 * searches for the crossing. adhan misses or misplaces a crossing when the sun only just reaches
 * `altitude`.
 */
function resolveCrossing(
  day: SolarDay,
  altitude: number,
  direction: SolarDirection,
  adhanTime: Date,
  toleranceMs = ADHAN_TOLERANCE_MS,
): number | null {
  const adhanMs = adhanTime.getTime();
  const stepTowardNoonMs = direction === 'RISING' ? toleranceMs : -toleranceMs;
  const isAccurate =
    adhanMs > day.startMs &&
    adhanMs < day.endMs &&
    calculateSolarAltitude(adhanMs + stepTowardNoonMs, day) > altitude &&
    calculateSolarAltitude(adhanMs - stepTowardNoonMs, day) < altitude;
  return isAccurate ? adhanMs : findAltitudeCrossing(day, altitude, direction);
}

function resolveAsr(day: SolarDay, asrMethod: AsrMethod, adhanTime: Date): number | null {
  const noonAltitude = calculateSolarAltitude(day.noonMs, day);
  if (noonAltitude <= 0) {
    return null;
  }
  const shadowLength = SHADOW_FACTORS[asrMethod] + 1 / Math.tan(noonAltitude * RADIANS_PER_DEGREE);
  const altitude = Math.atan(1 / shadowLength) / RADIANS_PER_DEGREE;
  return resolveCrossing(day, altitude, 'SETTING', adhanTime, ADHAN_ASR_TOLERANCE_MS);
}

/** The Moonsighting Committee defines twilight by season and latitude, which adhan implements. */
function getSeasonalTwilight(
  day: SolarDay,
  adhanTimes: AdhanPrayerTimes,
): Pick<SolarEvents, 'dawn' | 'dusk'> {
  const dawn = adhanTimes.fajr.getTime();
  const dusk = adhanTimes.isha.getTime();
  return { dawn: dawn > day.startMs ? dawn : null, dusk: dusk < day.endMs ? dusk : null };
}

export function calculateSolarEvents(day: SolarDay, settings: Settings): SolarEvents {
  const adhanTimes = calculateAdhanTimes(day, settings);
  const { fajrAngle, ishaAngle, maghribAngle } = adhanTimes.calculationParameters;
  const resolveEveningAngle = (angle: number, adhanTime: Date): number | null =>
    angle > 0 ? resolveCrossing(day, -angle, 'SETTING', adhanTime) : null;
  const twilight =
    settings.method === 'MOONSIGHTING_COMMITTEE'
      ? getSeasonalTwilight(day, adhanTimes)
      : {
          dawn: resolveCrossing(day, -fajrAngle, 'RISING', adhanTimes.fajr),
          dusk: resolveEveningAngle(ishaAngle, adhanTimes.isha),
        };
  return {
    ...twilight,
    sunrise: resolveCrossing(day, HORIZON_ALTITUDE, 'RISING', adhanTimes.sunrise),
    noon: adhanTimes.dhuhr.getTime(),
    asr: resolveAsr(day, settings.asr, adhanTimes.asr),
    sunset: resolveCrossing(day, HORIZON_ALTITUDE, 'SETTING', adhanTimes.sunset),
    angleMaghrib: resolveEveningAngle(maghribAngle, adhanTimes.maghrib),
  };
}
