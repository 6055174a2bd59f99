import type { TimeName } from '../prayer/prayerNames';
import { findCurrentEvent } from '../prayer/prayerTimeline';
import { hasLocation, type Settings } from '../settings/settingsSchema';
import { addDays, getUtcDate, MINUTE_MS, type IsoDate } from '../time/isoDate';
import type { AdhkarSession } from './dhikrCountSchema';

/** The clock hours that replace Fajr and Asr while no location is set. */
const FALLBACK_FAJR_HOUR = 4;
const FALLBACK_ASR_HOUR = 15;

const MORNING_TIME_NAMES: TimeName[] = ['fajr', 'sunrise', 'dhuhr'];

export interface AdhkarPeriod {
  /** The list that fits the time of day. */
  session: AdhkarSession;
  /** The date under which each list is counted. */
  dates: Record<AdhkarSession, IsoDate>;
}

/**
 * Between midnight and Fajr, the evening list has the previous date and the morning list has the
 * new one. `utcOffsetMinutes` is the offset at which times are displayed.
 */
export function findAdhkarPeriod(
  nowMs: number,
  settings: Settings,
  utcOffsetMinutes: number,
): AdhkarPeriod {
  const wallClockMs = nowMs + utcOffsetMinutes * MINUTE_MS;
  const today = getUtcDate(wallClockMs);
  if (hasLocation(settings)) {
    const { timeName, date } = findCurrentEvent(nowMs, settings);
    return {
      session: MORNING_TIME_NAMES.includes(timeName) ? 'MORNING' : 'EVENING',
      // `date` is later than `today` where Fajr precedes midnight.
      dates: { MORNING: date > today ? date : today, EVENING: date },
    };
  }
  const hour = new Date(wallClockMs).getUTCHours();
  return {
    session: hour >= FALLBACK_FAJR_HOUR && hour < FALLBACK_ASR_HOUR ? 'MORNING' : 'EVENING',
    dates: { MORNING: today, EVENING: hour < FALLBACK_FAJR_HOUR ? addDays(today, -1) : today },
  };
}
