import { listPrayerEvents } from '../prayer/prayerTimeline';
import type { TimeSpan } from '../planner/intervals';
import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, listDates } from '../time/isoDate';
import { convertToInstant, getZonedDate } from '../time/zonedTime';

/** Returns the instants strictly inside the span at which a widget changes, in ascending order. */
export function listChangeInstants(
  { startMs, endMs }: TimeSpan,
  settings: LocatedSettings,
): number[] {
  const { timezone } = settings;
  // An Isha can follow midnight, and a Fajr can precede it.
  const range = {
    start: addDays(getZonedDate(startMs, timezone), -1),
    end: addDays(getZonedDate(endMs, timezone), 1),
  };
  const instants = new Set([
    ...listPrayerEvents(range, settings).map(({ instantMs }) => instantMs),
    ...listDates(range).map((date) => convertToInstant(date, '00:00', timezone)),
  ]);
  return [...instants]
    .filter((instantMs) => instantMs > startMs && instantMs < endMs)
    .sort((first, second) => first - second);
}
