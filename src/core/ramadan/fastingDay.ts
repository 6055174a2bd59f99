import { calculatePrayerTimes } from '../prayer/calculatePrayerTimes';
import type { PrayerEvent } from '../prayer/prayerTimeline';
import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, isDateInRange, type IsoDate } from '../time/isoDate';
import {
  findRamadanPeriod,
  type RamadanPeriod,
  type RamadanRecords,
  type SightingEvening,
} from './ramadanPeriod';

export interface FastingDay {
  /** From Maghrib onwards, the next day. */
  date: IsoDate;
  /** The time that ends the current phase: suhoor ends at Fajr, and the fast at Maghrib. */
  nextTimeName: 'fajr' | 'maghrib';
  period: RamadanPeriod;
  isInRamadan: boolean;
  /** Set while the user is asked whether the month has ended. */
  sightingEvening: SightingEvening | undefined;
  /** Whether `date` is a fasting day, or can still become one through an answer. */
  hasCountdown: boolean;
  /** The day of Ramadan whose fast began last, until the next Fajr. */
  statusDate: IsoDate | undefined;
}

/** Returns the date of the fast that is under way or, after Maghrib, of the next one. */
export function getFastDate({ date, timeName }: PrayerEvent): IsoDate {
  return timeName === 'maghrib' || timeName === 'isha' ? addDays(date, 1) : date;
}

export function findFastingDay(currentEvent: PrayerEvent, records: RamadanRecords): FastingDay {
  const date = getFastDate(currentEvent);
  const isNight = date !== currentEvent.date;
  const period = findRamadanPeriod(date, records);
  const isInRamadan = isDateInRange(date, period);
  const evening = [period.startEvening, period.endEvening].find(
    (candidate) => addDays(candidate.date, 1) === date,
  );
  const isUnanswered = evening !== undefined && evening.hasMonthEnded === undefined;
  return {
    date,
    nextTimeName: isNight ? 'fajr' : 'maghrib',
    period,
    isInRamadan,
    // An unanswered question stays through the next day, for a user who was offline that evening.
    sightingEvening: isNight || isUnanswered ? evening : undefined,
    hasCountdown: isInRamadan || (isNight && isUnanswered),
    statusDate: isDateInRange(currentEvent.date, period) ? currentEvent.date : undefined,
  };
}

/** Returns the calculated Fajr and Maghrib, each only if the user's offset shortens the fast. */
export function findUnshortenedTimes(
  date: IsoDate,
  settings: LocatedSettings,
): { fajr?: number; maghrib?: number } {
  const { offsets } = settings;
  if (offsets.fajr <= 0 && offsets.maghrib >= 0) return {};
  const { fajr, maghrib } = calculatePrayerTimes(date, {
    ...settings,
    offsets: { ...offsets, fajr: 0, maghrib: 0 },
  });
  return { ...(offsets.fajr > 0 && { fajr }), ...(offsets.maghrib < 0 && { maghrib }) };
}
