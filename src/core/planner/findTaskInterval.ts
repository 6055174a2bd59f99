import { findCurrentEvent } from '../prayer/prayerTimeline';
import type { LocatedSettings } from '../settings/settingsSchema';
import type { ClockTime, IsoDate } from '../time/isoDate';
import { convertToInstant } from '../time/zonedTime';
import { getEventSlot, type PlannerSlot } from './intervals';

/**
 * Returns the slot that contains `startTime` on the calendar date `date`. A time equal to a
 * prayer's belongs to the interval that the prayer opens.
 */
export function findTaskInterval(
  date: IsoDate,
  startTime: ClockTime,
  settings: LocatedSettings,
): PlannerSlot {
  const startMs = convertToInstant(date, startTime, settings.timezone);
  return getEventSlot(findCurrentEvent(startMs, settings));
}
