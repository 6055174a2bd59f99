import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { convertToHijri } from '../../core/hijri/convertToHijri';
import type { en } from '../../core/i18n/en';
import { resolveLanguage, type Language } from '../../core/i18n/languages';
import type { TimeName } from '../../core/prayer/prayerNames';
import type { DisplaySettings } from '../../core/settings/settingsSchema';
import {
  addDays,
  convertToDeviceDate,
  FRIDAY,
  getWeekday,
  MINUTE_MS,
  type ClockTime,
  type IsoDate,
} from '../../core/time/isoDate';
import type { DeviceLocale } from '../services/DeviceLocale';
import { getDisplayOffsetMinutes } from '../time/displayTime';
import { applyLanguage, i18n } from './i18n';

export type DateStyle = keyof typeof en.common.datePatterns;
type HijriMonthKey = keyof typeof en.common.hijriMonths;

const DATE_LOCALE_LOADERS: Record<Language, () => Locale> = {
  en: () => require('date-fns/locale/en-US').enUS,
  ar: () => require('date-fns/locale/ar').ar,
};
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;
const REFERENCE_MONDAY = '2024-01-01';

export interface TimeParts {
  digits: string;
  /** AM or PM on a 12-hour clock, and otherwise null. */
  period: string | null;
}

export interface Formatters {
  language: Language;
  t: TFunction;
  /** The time of `instantMs` at the location, on the device's 12- or 24-hour clock. */
  formatTime(instantMs: number): string;
  formatTimeParts(instantMs: number): TimeParts;
  formatClockTime(clockTime: ClockTime): string;
  formatDate(date: IsoDate, style: DateStyle): string;
  formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayNarrow'): string;
  formatHijriMonth(month: number): string;
  formatHijriDate(date: IsoDate): string;
  formatDuration(totalMinutes: number): string;
  /** Groups thousands, with Latin digits in every language. */
  formatInteger(value: number): string;
  /** With `date`, Friday's Dhuhr reads Jumu'ah. */
  formatTimeName(timeName: TimeName, date?: IsoDate): string;
}

/** Applies the language of `settings`. Screens, notifications and widgets all format with this. */
export function createFormatters(
  deviceLocale: DeviceLocale,
  settings: DisplaySettings,
): Formatters {
  const { languageCodes, uses24HourClock, decimalSeparator } = deviceLocale.getPreferences();
  const language = resolveLanguage(settings.language, languageCodes);
  applyLanguage(language);
  const t = i18n.getFixedT(language);
  // Calendars and week selectors format the same dates on every render.
  const formattedDates = new Map<string, string>();
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';

  function splitClockTime(clockTime: ClockTime): TimeParts {
    if (uses24HourClock) return { digits: clockTime, period: null };
    const hour = Number(clockTime.slice(0, 2));
    return {
      digits: `${hour % 12 || 12}${clockTime.slice(2)}`,
      period: t(hour < 12 ? 'common.time.am' : 'common.time.pm'),
    };
  }

  function joinTimeParts({ digits, period }: TimeParts): string {
    return period ? `${digits}\u00A0${period}` : digits;
  }

  function formatTimeParts(instantMs: number): TimeParts {
    const offsetMs = getDisplayOffsetMinutes(deviceLocale, settings, instantMs) * MINUTE_MS;
    return splitClockTime(new Date(instantMs + offsetMs).toISOString().slice(11, 16));
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    const cacheKey = `${style}/${date}`;
    const text =
      formattedDates.get(cacheKey) ??
      format(convertToDeviceDate(date), t(`common.datePatterns.${style}`), {
        locale: DATE_LOCALE_LOADERS[language](),
      });
    formattedDates.set(cacheKey, text);
    return text;
  }

  function formatHijriMonth(month: number): string {
    return t(`common.hijriMonths.${String(month) as HijriMonthKey}`);
  }

  return {
    language,
    t,
    formatTimeParts,
    formatDate,
    formatHijriMonth,
    formatTime: (instantMs) => joinTimeParts(formatTimeParts(instantMs)),
    formatClockTime: (clockTime) => joinTimeParts(splitClockTime(clockTime)),
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_MONDAY, weekday - 1), style),
    formatHijriDate(date) {
      const { year, month, day } = convertToHijri(date, settings.hijriAdjust);
      return `${day} ${formatHijriMonth(month)} ${year}`;
    },
    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      const hourText = `${hours} ${t('common.time.hourUnit')}`;
      const minuteText = `${minutes} ${t('common.time.minuteUnit')}`;
      if (hours === 0) return minuteText;
      return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
    },
    formatInteger: (value) =>
      String(Math.round(value)).replace(THOUSANDS_BOUNDARY_PATTERN, groupSeparator),
    formatTimeName(timeName, date) {
      const isJumuah = timeName === 'dhuhr' && date !== undefined && getWeekday(date) === FRIDAY;
      return t(`common.timeNames.${isJumuah ? 'jumuah' : timeName}`);
    },
  };
}
