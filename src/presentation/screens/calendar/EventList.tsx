import { useState, type ReactElement } from 'react';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { countDaysBetween } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { formatEventDates } from './formatCalendarText';

/** An event further ahead than this is shown without the number of days until it. */
const MAX_COUNTDOWN_DAYS = 90;

export function EventList({ events }: { events: CalendarEvent[] }): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const [openEvent, setOpenEvent] = useState<CalendarEvent>();

  function formatSubtitle(event: CalendarEvent): string {
    const dates = formatEventDates(formatters, event);
    const count = countDaysBetween(today, event.start);
    if (count < 1 || count > MAX_COUNTDOWN_DAYS) return dates;
    return `${dates} · ${formatters.t('calendar.inDays', { count }).replaceAll(' ', '\u00A0')}`;
  }

  return (
    <>
      <ListCard>
        {events.map((event) => (
          <EventRow
            key={event.id}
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

/** Lists the events that are still to come before those that have passed. */
export function YearEvents({ events }: { events: CalendarEvent[] }): ReactElement[] {
  const { t } = useFormatters();
  const today = useToday();
  return [
    { label: t('calendar.upcomingEvents'), items: events.filter(({ end }) => end >= today) },
    { label: t('calendar.pastEvents'), items: events.filter(({ end }) => end < today) },
  ]
    .filter(({ items }) => items.length > 0)
    .map(({ label, items }) => (
      <Section key={label} label={label}>
        <EventList events={items} />
      </Section>
    ));
}
