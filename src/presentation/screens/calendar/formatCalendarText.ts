import type { Source } from '../../../core/calendar/eventDefinitions';
import type { CalendarEvent, EventOnDate } from '../../../core/calendar/listEvents';
import {
  getDateParts,
  SUPPORTED_DATE_RANGE,
  type DateRange,
  type IsoDate,
} from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';

/** States the month and the year once each, unless the range spans two. */
export function formatDateRange({ t, formatDate }: Formatters, { start, end }: DateRange): string {
  const [startYear, endYear] = [start.slice(0, 4), end.slice(0, 4)];
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  const startText = isSameMonth ? getDateParts(start).day : formatDate(start, 'short');
  return t('calendar.dateRange', {
    start: `${startText}${startYear === endYear ? '' : ` ${startYear}`}`,
    end: `${formatDate(end, 'short')} ${endYear}`,
  });
}

export function formatEventDates(formatters: Formatters, event: CalendarEvent): string {
  const { t, formatDate } = formatters;
  const isSingleDate = event.start === event.end;
  const dates = isSingleDate
    ? `${formatDate(event.start, 'medium')} ${event.start.slice(0, 4)}`
    : formatDateRange(formatters, event);
  if (event.kind !== 'NIGHT') return dates;
  return t(isSingleDate ? 'calendar.evening' : 'calendar.evenings', { dates });
}

/** `date` is at most one day from `today`. */
export function formatRelativeDay({ t }: Formatters, date: IsoDate, today: IsoDate): string {
  if (date === today) return t('common.today');
  return t(date < today ? 'calendar.yesterday' : 'calendar.tomorrow');
}

/** `date` is a date of `event`, at most one day from `today`. */
export function formatRelativeEventDay(
  formatters: Formatters,
  { event, date }: EventOnDate,
  today: IsoDate,
): string {
  if (event.kind !== 'NIGHT') return formatRelativeDay(formatters, date, today);
  if (date === today) return formatters.t('calendar.tonight');
  return formatters.t(date < today ? 'calendar.untilFajr' : 'calendar.tomorrowNight');
}

export function formatSource({ t }: Formatters, [collection, reference]: Source): string {
  return t(`calendar.sources.${collection}`, { reference });
}

export function formatSupportedYears({ t }: Formatters): string {
  const { start, end } = SUPPORTED_DATE_RANGE;
  return t('calendar.timesUnavailable', { start: start.slice(0, 4), end: end.slice(0, 4) });
}
