import { getDateParts, type DateRange } from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';

/** Omits the year. */
export function formatWeekRange({ formatDate }: Formatters, { start, end }: DateRange): string {
  return `${formatDate(start, 'short')} – ${formatDate(end, 'short')}`;
}

export function formatWeek(formatters: Formatters, week: DateRange): string {
  return formatters.t('habits.week.range', {
    days: formatWeekRange(formatters, week),
    year: getDateParts(week.end).year,
  });
}
