import { calculatePrayerTimes } from '../prayer/calculatePrayerTimes';
import type { TimeName } from '../prayer/prayerNames';
import type { PrayerEvent } from '../prayer/prayerTimeline';
import type { LocatedSettings } from '../settings/settingsSchema';
import { addDays, type IsoDate } from '../time/isoDate';
import type { Interval } from './taskSchema';

/** One interval of one planner day, which runs from its Fajr to the next Fajr. */
export interface PlannerSlot {
  plannerDate: IsoDate;
  interval: Interval;
}

/** `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export const INTERVAL_TIME_NAMES: Record<Interval, { start: TimeName; end: TimeName }> = {
  FAJR_SUNRISE: { start: 'fajr', end: 'sunrise' },
  SUNRISE_DHUHR: { start: 'sunrise', end: 'dhuhr' },
  DHUHR_ASR: { start: 'dhuhr', end: 'asr' },
  ASR_MAGHRIB: { start: 'asr', end: 'maghrib' },
  MAGHRIB_ISHA: { start: 'maghrib', end: 'isha' },
  ISHA_FAJR: { start: 'isha', end: 'fajr' },
};

const INTERVAL_BY_START: Record<TimeName, Interval> = {
  fajr: 'FAJR_SUNRISE',
  sunrise: 'SUNRISE_DHUHR',
  dhuhr: 'DHUHR_ASR',
  asr: 'ASR_MAGHRIB',
  maghrib: 'MAGHRIB_ISHA',
  isha: 'ISHA_FAJR',
};

/** Returns the slot that `event` opens. */
export function getEventSlot({ date, timeName }: PrayerEvent): PlannerSlot {
  return { plannerDate: date, interval: INTERVAL_BY_START[timeName] };
}

export function isSameSlot(first: PlannerSlot, second: PlannerSlot): boolean {
  return first.plannerDate === second.plannerDate && first.interval === second.interval;
}

export function getSlotSpan(
  { plannerDate, interval }: PlannerSlot,
  settings: LocatedSettings,
): TimeSpan {
  const { start, end } = INTERVAL_TIME_NAMES[interval];
  const endDate = interval === 'ISHA_FAJR' ? addDays(plannerDate, 1) : plannerDate;
  return {
    startMs: calculatePrayerTimes(plannerDate, settings)[start],
    endMs: calculatePrayerTimes(endDate, settings)[end],
  };
}
