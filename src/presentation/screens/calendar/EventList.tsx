import { useState, type ReactElement } from 'react';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { countDaysBetween, isDateInRange } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { formatEventDates, formatRelativeEventDay } from './formatCalendarText';

/** An event further ahead than this is shown without the number of days until it. */
const MAX_COUNTDOWN_DAYS = 90;

export function EventList({ events }: { events: CalendarEvent[] }): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const [openEvent, setOpenEvent] = useState<CalendarEvent>();

  function formatDistance(event: CalendarEvent): string | undefined {
    if (isDateInRange(today, event))
      return formatRelativeEventDay(formatters, { event, date: today }, today);
    const count = countDaysBetween(today, event.start);
    return count > 0 && count <= MAX_COUNTDOWN_DAYS
      ? formatters.t('calendar.inDays', { count })
      : undefined;
  }

  function formatSubtitle(event: CalendarEvent): string {
    const dates = formatEventDates(formatters, event);
    const distance = formatDistance(event);
    return distance ? `${dates} · ${distance.replaceAll(' ', '\u00A0')}` : dates;
  }

  return (
    <>
      <ListCard>
        {/* Keyed by index, so that a change of month updates the rows instead of mounting them. */}
        {events.map((event, index) => (
          <EventRow
            key={index}
            event={event}
            subtitle={formatSubtitle(event)}
            isPast={event.amalRange.end < today}
            onPress={() => setOpenEvent(event)}
          />
        ))}
      </ListCard>
      {openEvent && <EventSheet event={openEvent} onClose={() => setOpenEvent(undefined)} />}
    </>
  );
}
