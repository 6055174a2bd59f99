import {
  findHijriMonth,
  getHijriMonthRange,
  MONTHS_PER_YEAR,
  type HijriMonth,
} from '../hijri/hijriMonth';
import { addDays, isDateInRange, type DateRange, type IsoDate } from '../time/isoDate';
import { EVENT_DEFINITIONS, type DaySpan, type EventDefinition } from './eventDefinitions';

/** One occurrence of an event. A night's dates are those of the evenings on which it begins. */
export interface CalendarEvent extends DateRange, Omit<EventDefinition, 'months' | 'days'> {
  amalRange: DateRange;
}

export interface EventOnDate {
  event: CalendarEvent;
  date: IsoDate;
}

function resolveDaySpan([firstDay, lastDay]: DaySpan, monthRange: DateRange): DateRange {
  const resolveDay = (day: number): IsoDate =>
    day > 0 ? addDays(monthRange.start, day - 1) : addDays(monthRange.end, day + 1);
  return { start: resolveDay(firstDay), end: resolveDay(lastDay) };
}

/** Returns the month's events by first date. */
export function listMonthEvents(hijriMonth: HijriMonth, hijriAdjust: number): CalendarEvent[] {
  const monthRange = getHijriMonthRange(hijriMonth, hijriAdjust);
  return EVENT_DEFINITIONS.filter(({ months }) => months.includes(hijriMonth.month))
    .map((definition) => ({
      ...definition,
      ...resolveDaySpan(definition.days, monthRange),
      amalRange: resolveDaySpan(definition.amalDays ?? definition.days, monthRange),
    }))
    .sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start));
}

/** Returns the year's events by first date, without those that recur every month. */
export function listYearEvents(year: number, hijriAdjust: number): CalendarEvent[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => ({ year, month: index + 1 }))
    .flatMap((hijriMonth) => listMonthEvents(hijriMonth, hijriAdjust))
    .filter(({ kind }) => kind !== 'MONTHLY');
}

export function listDateEvents(date: IsoDate, hijriAdjust: number): CalendarEvent[] {
  return listMonthEvents(findHijriMonth(date, hijriAdjust), hijriAdjust).filter((event) =>
    isDateInRange(date, event),
  );
}

/**
 * Returns the night that is still under way if `isBeforeFajr`, then the events of `today`, then
 * those that begin the next day. Each event is listed once.
 */
export function listEventMentions(
  today: IsoDate,
  hijriAdjust: number,
  isBeforeFajr = false,
): EventOnDate[] {
  const listMentions = (dayOffset: number): EventOnDate[] => {
    const date = addDays(today, dayOffset);
    return listDateEvents(date, hijriAdjust).map((event) => ({ event, date }));
  };
  const mentions = [
    ...(isBeforeFajr ? listMentions(-1).filter(({ event }) => event.kind === 'NIGHT') : []),
    ...listMentions(0),
    ...listMentions(1),
  ];
  return mentions.filter(
    ({ event }, index) => mentions.findIndex((other) => other.event.id === event.id) === index,
  );
}
