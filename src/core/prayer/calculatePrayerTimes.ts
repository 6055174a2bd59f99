import { Rounding } from 'adhan';

import type { LocatedSettings } from '../settings/settingsSchema';
import { MINUTE_MS } from '../time/isoDate';
import type { IsoDate } from '../time/isoDate';
import { calculateBaseTimes } from './calculateBaseTimes';
import { createMethodParameters } from './methodParameters';
import { orderTimes } from './orderTimes';
import { TIME_NAMES } from './prayerNames';
import type { TimeName } from './prayerNames';
import { getSolarDay } from './solarDay';

/** Whole-minute instants in strictly ascending order. */
export type PrayerTimes = Record<TimeName, number> & { estimatedTimeNames: TimeName[] };

const MAX_CACHE_SIZE = 512;
const cachedTimes = new Map<string, PrayerTimes>();

function createCacheKey(date: IsoDate, settings: LocatedSettings): string {
  return [
    date,
    settings.latitude,
    settings.longitude,
    settings.timezone,
    settings.method,
    settings.customFajrAngle,
    settings.customIshaAngle,
    settings.asr,
    settings.highLatitudeRule,
    settings.hijriAdjust,
    ...TIME_NAMES.map((timeName) => settings.offsets[timeName]),
  ].join('|');
}

function calculateUncachedTimes(date: IsoDate, settings: LocatedSettings): PrayerTimes {
  const day = getSolarDay(date, settings);
  const baseTimes = calculateBaseTimes(date, day, settings);
  const { methodAdjustments, rounding } = createMethodParameters(settings);
  const adjustTime = (timeName: TimeName): number => {
    const minutes = baseTimes[timeName].instantMs / MINUTE_MS;
    // adhan truncates to whole seconds, so an instant at second 0 is also rounded up.
    const roundedMinutes = rounding === Rounding.Up ? Math.floor(minutes) + 1 : Math.round(minutes);
    const offsetMinutes = settings.offsets[timeName] ?? 0;
    return (roundedMinutes + methodAdjustments[timeName] + offsetMinutes) * MINUTE_MS;
  };
  const adjustedTimes = {
    fajr: adjustTime('fajr'),
    sunrise: adjustTime('sunrise'),
    dhuhr: adjustTime('dhuhr'),
    asr: adjustTime('asr'),
    maghrib: adjustTime('maghrib'),
    isha: adjustTime('isha'),
  };
  return {
    ...orderTimes(adjustedTimes, day),
    estimatedTimeNames: TIME_NAMES.filter((timeName) => baseTimes[timeName].isEstimated),
  };
}

/**
 * Returns the six times of `date` in `settings.timezone`. A time can fall on an adjacent calendar
 * date. Calls with equal values share one cached result, which the caller must not modify.
 */
export function calculatePrayerTimes(date: IsoDate, settings: LocatedSettings): PrayerTimes {
  const { latitude, longitude } = settings;
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude)) {
    throw new Error(
      `prayer times require a location, but latitude is ${latitude} and longitude is ${longitude}`,
    );
  }
  const cacheKey = createCacheKey(date, settings);
  const times = cachedTimes.get(cacheKey) ?? calculateUncachedTimes(date, settings);
  // A Map iterates in insertion order, so re-inserting leaves the least recently used key first.
  cachedTimes.delete(cacheKey);
  cachedTimes.set(cacheKey, times);
  const oldestKey = cachedTimes.keys().next().value;
  if (cachedTimes.size > MAX_CACHE_SIZE && oldestKey !== undefined) {
    cachedTimes.delete(oldestKey);
  }
  return times;
}
