import { getDateParts, type DateRange } from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';

export function formatWeek({ t, formatDate }: Formatters, { start, end }: DateRange): string {
  return t('habits.week.range', {
    start: formatDate(start, 'short'),
    end: formatDate(end, 'short'),
    year: getDateParts(end).year,
  });
}
