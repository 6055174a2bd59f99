import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, listDates } from '../time/isoDate';
import type { DateRange, IsoDate } from '../time/isoDate';
import { getZonedDate } from '../time/zonedTime';
import { calculatePrayerTimes } from './calculatePrayerTimes';
import { TIME_NAMES } from './prayerNames';
import type { TimeName } from './prayerNames';

export interface PrayerEvent {
  timeName: TimeName;
  /** The date whose times include this event. An Isha after midnight has the previous date. */
  date: IsoDate;
  instantMs: number;
}

function getEvent(date: IsoDate, timeName: TimeName, settings: LocatedSettings): PrayerEvent {
  return { timeName, date, instantMs: calculatePrayerTimes(date, settings)[timeName] };
}

function listDateEvents(date: IsoDate, settings: LocatedSettings): PrayerEvent[] {
  return TIME_NAMES.map((timeName) => getEvent(date, timeName, settings));
}

/** Returns the date of the latest Fajr at or before `nowMs`. */
function findPlannerDate(nowMs: number, settings: LocatedSettings): IsoDate {
  // Starts at the next date, whose Fajr can precede midnight.
  let date = addDays(getZonedDate(nowMs, settings.timezone), 1);
  while (calculatePrayerTimes(date, settings).fajr > nowMs) {
    date = addDays(date, -1);
  }
  return date;
}

/** Returns the six events of each date in `range`, in chronological order. */
export function listPrayerEvents(range: DateRange, settings: LocatedSettings): PrayerEvent[] {
  return listDates(range).flatMap((date) => listDateEvents(date, settings));
}

/** Returns the latest of the six times at or before `nowMs`. Its `date` is the planner date. */
export function findCurrentEvent(nowMs: number, settings: LocatedSettings): PrayerEvent {
  return listDateEvents(findPlannerDate(nowMs, settings), settings).reduce((currentEvent, event) =>
    event.instantMs <= nowMs ? event : currentEvent,
  );
}

/** Returns the first of the six times after `nowMs`. */
export function findNextEvent(nowMs: number, settings: LocatedSettings): PrayerEvent {
  const date = findPlannerDate(nowMs, settings);
  return (
    listDateEvents(date, settings).find((event) => event.instantMs > nowMs) ??
    getEvent(addDays(date, 1), 'fajr', settings)
  );
}

/** Returns the first of the five prayers after `nowMs`. */
export function findNextPrayer(nowMs: number, settings: LocatedSettings): PrayerEvent {
  const event = findNextEvent(nowMs, settings);
  return event.timeName === 'sunrise' ? getEvent(event.date, 'dhuhr', settings) : event;
}
