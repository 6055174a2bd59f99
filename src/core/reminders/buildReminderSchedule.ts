import { convertToHijri, RAMADAN_MONTH } from '../hijri/convertToHijri';
import type { PausePeriod } from '../pause/pausePeriodSchema';
import { calculatePrayerTimes } from '../prayer/calculatePrayerTimes';
import { TIME_NAME_BY_PRAYER, type Prayer } from '../prayer/prayerNames';
import { hasLocation, type LocatedSettings, type Settings } from '../settings/settingsSchema';
import { MINUTE_MS, type IsoDate } from '../time/isoDate';
import { getScheduleWindow } from './getScheduleWindow';
import type { PrayerReminder } from './prayerReminderSchema';

export type ReminderType = 'GENTLE' | 'ADVANCE' | 'ADHAN' | 'SUHOOR';

export interface ScheduledReminder {
  /** The same for a date, prayer and type, whatever the settings are. */
  id: string;
  prayer: Prayer;
  /** The date whose times include the prayer. */
  date: IsoDate;
  reminderType: ReminderType;
  triggerTimestampMs: number;
  prayerTimestampMs: number;
}

export interface ScheduleOptions {
  nowMs: number;
  settings: Settings;
  reminders: readonly PrayerReminder[];
  pausePeriods: readonly PausePeriod[];
  maxReminderCount: number;
  /** The fasting days. The default is Hijri month 9 while `settings.ramadanMode` is on. */
  suhoorDates?: readonly IsoDate[];
}

interface ReminderRule {
  prayer: Prayer;
  reminderType: ReminderType;
  minutesBefore: number;
}

function listPrayerRules({ prayer, mode, minutesBefore }: PrayerReminder): ReminderRule[] {
  if (mode === 'OFF') return [];
  if (mode === 'GENTLE') return [{ prayer, reminderType: 'GENTLE', minutesBefore }];
  // An early Adhan could end a fast early, so `minutesBefore` adds a notice instead.
  const adhanRule: ReminderRule = { prayer, reminderType: 'ADHAN', minutesBefore: 0 };
  return minutesBefore > 0
    ? [{ prayer, reminderType: 'ADVANCE', minutesBefore }, adhanRule]
    : [adhanRule];
}

function listSuhoorRules(
  date: IsoDate,
  { settings, suhoorDates }: ScheduleOptions,
): ReminderRule[] {
  const { suhoorAlarmMinutes, ramadanMode, hijriAdjust } = settings;
  if (!suhoorAlarmMinutes) return [];
  const isFastingDay = suhoorDates
    ? suhoorDates.includes(date)
    : ramadanMode && convertToHijri(date, hijriAdjust).month === RAMADAN_MONTH;
  return isFastingDay
    ? [{ prayer: 'FAJR', reminderType: 'SUHOOR', minutesBefore: suhoorAlarmMinutes }]
    : [];
}

function applyRule(
  { prayer, reminderType, minutesBefore }: ReminderRule,
  date: IsoDate,
  settings: LocatedSettings,
): ScheduledReminder {
  const prayerTimestampMs = calculatePrayerTimes(date, settings)[TIME_NAME_BY_PRAYER[prayer]];
  return {
    id: `${date}/${prayer}/${reminderType}`,
    prayer,
    date,
    reminderType,
    triggerTimestampMs: prayerTimestampMs - minutesBefore * MINUTE_MS,
    prayerTimestampMs,
  };
}

/** Drops the furthest `ADVANCE` notices first, and then the furthest of the rest. */
function limitSchedule(schedule: ScheduledReminder[], maxCount: number): ScheduledReminder[] {
  const retainedReminders = new Set(
    [
      ...schedule.filter(({ reminderType }) => reminderType !== 'ADVANCE'),
      ...schedule.filter(({ reminderType }) => reminderType === 'ADVANCE'),
    ].slice(0, Math.max(0, maxCount)),
  );
  return schedule.filter((reminder) => retainedReminders.has(reminder));
}

/** Returns the reminders of the next seven unpaused days, in chronological order. */
export function buildReminderSchedule(options: ScheduleOptions): ScheduledReminder[] {
  const { nowMs, settings, reminders, pausePeriods, maxReminderCount } = options;
  if (!hasLocation(settings)) return [];
  const { dates, endMs } = getScheduleWindow(nowMs, settings.timezone, pausePeriods);
  const prayerRules = reminders.flatMap(listPrayerRules);
  const schedule = dates
    .flatMap((date) =>
      [...listSuhoorRules(date, options), ...prayerRules].map((rule) =>
        applyRule(rule, date, settings),
      ),
    )
    .filter(({ triggerTimestampMs }) => triggerTimestampMs > nowMs && triggerTimestampMs <= endMs)
    .sort((first, second) => first.triggerTimestampMs - second.triggerTimestampMs);
  return limitSchedule(schedule, maxReminderCount);
}
