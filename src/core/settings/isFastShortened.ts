import type { Settings } from './settingsSchema';

/** Returns whether `next` moves Fajr later, or Maghrib earlier, than both `previous` and zero. */
export function isFastShortened(previous: Settings['offsets'], next: Settings['offsets']): boolean {
  return next.fajr > Math.max(previous.fajr, 0) || next.maghrib < Math.min(previous.maghrib, 0);
}
