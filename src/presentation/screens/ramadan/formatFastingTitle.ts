import type { FastingDay } from '../../../core/ramadan/fastingDay';
import { isFeastDate } from '../../../core/ramadan/makeupRules';
import {
  countDaysUntilRamadan,
  getRamadanDay,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import type { IsoDate } from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';

/** Rajab and Sha'ban together have at most this many days. */
const MAX_COUNTDOWN_DAYS = 60;

export function formatFastingTitle(
  { t }: Formatters,
  { date, period, isInRamadan, hasCountdown }: FastingDay,
  today: IsoDate,
  records: RamadanRecords,
): string {
  if (isInRamadan) return t('ramadan.dayOfRamadan', { day: getRamadanDay(period, date) });
  if (hasCountdown) {
    const boundaryKey = date < period.start ? 'mayBegin' : 'mayEnd';
    return t(`ramadan.${boundaryKey}.${date > today ? 'tomorrow' : 'today'}`);
  }
  if (isFeastDate(date, records)) return t('ramadan.eidGreeting');
  const count = countDaysUntilRamadan(today, records);
  return count > MAX_COUNTDOWN_DAYS ? t('ramadan.otherFast') : t('ramadan.beginsIn', { count });
}
