import type { ReactElement } from 'react';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { Section } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { EventList } from './EventList';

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
