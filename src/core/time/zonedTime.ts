import { getUtcOffsetMinutes } from './getUtcOffsetMinutes';
import { DAY_MS, getUtcDate, getUtcMidnightMs, HOUR_MS, MINUTE_MS } from './isoDate';
import type { ClockTime, IsoDate } from './isoDate';

function getUtcOffsetMs(instantMs: number, timezone: string): number {
  return getUtcOffsetMinutes(instantMs, timezone) * MINUTE_MS;
}

export function getZonedDate(instantMs: number, timezone: string): IsoDate {
  return getUtcDate(instantMs + getUtcOffsetMs(instantMs, timezone));
}

/** Seconds are truncated. */
export function getZonedClockTime(instantMs: number, timezone: string): ClockTime {
  return new Date(instantMs + getUtcOffsetMs(instantMs, timezone)).toISOString().slice(11, 16);
}

/**
 * A `clockTime` that a clock change skips moves forward by the gap. One that occurs twice
 * resolves to its first occurrence.
 */
export function convertToInstant(date: IsoDate, clockTime: ClockTime, timezone: string): number {
  const wallClockMs =
    getUtcMidnightMs(date) +
    Number(clockTime.slice(0, 2)) * HOUR_MS +
    Number(clockTime.slice(3, 5)) * MINUTE_MS;
  const previousOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timezone);
  const nextOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timezone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? previousOffsetMs);
}
