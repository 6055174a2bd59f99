import { convertToHijri, RAMADAN_MONTH } from '../hijri/convertToHijri';
import type { Settings } from '../settings/settingsSchema';
import { addDays, MINUTE_MS } from '../time/isoDate';
import type { IsoDate } from '../time/isoDate';
import { calculateSolarEvents } from './calculateSolarEvents';
import { calculateSubstituteEvents } from './calculateSubstituteEvents';
import type { SubstituteEvents } from './calculateSubstituteEvents';
import {
  createMethodParameters,
  getMethodAngles,
  RAMADAN_ISHA_INTERVAL_MINUTES,
} from './methodParameters';
import type { TimeName } from './prayerNames';
import { resolveTwilight } from './resolveTwilight';
import type { ResolvedTime } from './resolveTwilight';
import type { SolarDay } from './solarDay';

/** Uses `instantMs` if the event occurs, and otherwise calls `getEstimateMs`. */
function resolveEvent(instantMs: number | null, getEstimateMs: () => number): ResolvedTime {
  return { instantMs: instantMs ?? getEstimateMs(), isEstimated: instantMs === null };
}

function isBetween(instantMs: number | null, startMs: number, endMs: number): instantMs is number {
  return instantMs !== null && instantMs > startMs && instantMs < endMs;
}

function getIshaIntervalMinutes(date: IsoDate, settings: Settings): number {
  // A Hijri day begins at sunset, so the evening of `date` belongs to the next date's Hijri day.
  const isSaudiRamadan =
    settings.method === 'SAUDI_ARABIA' &&
    convertToHijri(addDays(date, 1), settings.hijriAdjust).month === RAMADAN_MONTH;
  return isSaudiRamadan
    ? RAMADAN_ISHA_INTERVAL_MINUTES
    : createMethodParameters(settings).ishaInterval;
}

function resolveIntervalIsha(
  sunset: ResolvedTime,
  intervalMinutes: number,
  midnightMs: number,
): ResolvedTime {
  const instantMs = sunset.instantMs + intervalMinutes * MINUTE_MS;
  return instantMs < midnightMs
    ? { instantMs, isEstimated: sunset.isEstimated }
    : { instantMs: midnightMs, isEstimated: true };
}

/** Returns the six times before rounding, the method's adjustments and the user's offsets. */
export function calculateBaseTimes(
  date: IsoDate,
  day: SolarDay,
  settings: Settings,
): Record<TimeName, ResolvedTime> {
  const events = calculateSolarEvents(day, settings);
  let substituteEvents: SubstituteEvents | undefined;
  const getSubstitute = (): SubstituteEvents =>
    (substituteEvents ??= calculateSubstituteEvents(day, settings));

  const sunrise = resolveEvent(events.sunrise, () => getSubstitute().sunrise);
  const sunset = resolveEvent(events.sunset, () => getSubstitute().sunset);

  const asrMs = events.asr ?? getSubstitute().asr;
  const asr = isBetween(asrMs, events.noon, sunset.instantMs)
    ? { instantMs: asrMs, isEstimated: events.asr === null }
    : { instantMs: (events.noon + sunset.instantMs) / 2, isEstimated: true };

  const { fajrAngle, ishaAngle } = getMethodAngles(settings);
  // Seasonal twilight is itself a high-latitude rule. It is missing whenever adhan misses a sunrise
  // or a sunset, so its substitute is needed on those days too.
  const isSeasonal = settings.method === 'MOONSIGHTING_COMMITTEE';
  const rule = isSeasonal ? 'WHEN_UNREACHED' : settings.highLatitudeRule;
  const needsSubstitute = (horizon: ResolvedTime, crossingMs: number | null): boolean =>
    horizon.isEstimated || (isSeasonal && crossingMs === null);
  const fajr = resolveTwilight(
    {
      angle: fajrAngle,
      crossingMs: events.dawn,
      substituteCrossingMs: needsSubstitute(sunrise, events.dawn) ? getSubstitute().dawn : null,
      horizonMs: sunrise.instantMs,
      midnightMs: day.startMs,
    },
    rule,
  );
  const isha =
    ishaAngle === null
      ? resolveIntervalIsha(sunset, getIshaIntervalMinutes(date, settings), day.endMs)
      : resolveTwilight(
          {
            angle: ishaAngle,
            crossingMs: events.dusk,
            substituteCrossingMs: needsSubstitute(sunset, events.dusk)
              ? getSubstitute().dusk
              : null,
            horizonMs: sunset.instantMs,
            midnightMs: day.endMs,
          },
          rule,
        );

  const maghrib = isBetween(events.angleMaghrib, sunset.instantMs, isha.instantMs)
    ? { instantMs: events.angleMaghrib, isEstimated: false }
    : sunset;

  return {
    fajr,
    sunrise,
    dhuhr: { instantMs: events.noon, isEstimated: false },
    asr,
    maghrib,
    isha,
  };
}
