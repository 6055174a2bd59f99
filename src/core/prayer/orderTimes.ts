import { MINUTE_MS } from '../time/isoDate';
import { TIME_NAMES } from './prayerNames';
import type { TimeName } from './prayerNames';
import type { SolarDay } from './solarDay';

/**
 * Orders whole-minute `times` outward from Dhuhr, at least a minute apart, and keeps them inside
 * `day`. Solar days do not overlap, so Isha also precedes the next Fajr.
 */
export function orderTimes(
  times: Record<TimeName, number>,
  day: SolarDay,
): Record<TimeName, number> {
  const firstMinuteMs = Math.ceil(day.startMs / MINUTE_MS) * MINUTE_MS;
  const nextFirstMinuteMs = Math.ceil(day.endMs / MINUTE_MS) * MINUTE_MS;
  // Reserves one minute for each time before and after `timeName`.
  const clampTime = (timeName: TimeName): number => {
    const index = TIME_NAMES.indexOf(timeName);
    const minMs = firstMinuteMs + index * MINUTE_MS;
    const maxMs = nextFirstMinuteMs - (TIME_NAMES.length - index) * MINUTE_MS;
    return Math.min(Math.max(times[timeName], minMs), maxMs);
  };

  const dhuhr = clampTime('dhuhr');
  const sunrise = Math.min(clampTime('sunrise'), dhuhr - MINUTE_MS);
  const fajr = Math.min(clampTime('fajr'), sunrise - MINUTE_MS);
  const asr = Math.max(clampTime('asr'), dhuhr + MINUTE_MS);
  const maghrib = Math.max(clampTime('maghrib'), asr + MINUTE_MS);
  const isha = Math.max(clampTime('isha'), maghrib + MINUTE_MS);
  return { fajr, sunrise, dhuhr, asr, maghrib, isha };
}
