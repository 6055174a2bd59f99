import type { PrayerTimes } from './calculatePrayerTimes';
import { TIME_NAMES } from './prayerNames';

/**
 * Returns the position of `nowMs` among the six times as a fractional index: 0 at Fajr, 2.5 midway
 * between Dhuhr and Asr, and 5 from Isha on. Returns null before Fajr.
 */
export function calculateDayProgress(nowMs: number, times: PrayerTimes): number | null {
  const instants = TIME_NAMES.map((timeName) => times[timeName]);
  const index = instants.findLastIndex((instantMs) => instantMs <= nowMs);
  const startMs = instants[index];
  const endMs = instants[index + 1];
  if (startMs === undefined) return null;
  return endMs === undefined ? index : index + (nowMs - startMs) / (endMs - startMs);
}
