import type { ReactElement } from 'react';

import type { EventId } from '../../../core/calendar/eventDefinitions';
import type { CalendarEvent } from '../../../core/calendar/listEvents';
import type { IconSource } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { formatEventDates } from './formatCalendarText';
import { FullMoonIcon } from './FullMoonIcon';

const EVENT_ICONS: Partial<Record<EventId, IconSource>> = {
  whiteDays: FullMoonIcon,
  ramadan: 'star-and-crescent',
  eidAlFitr: 'mosque',
  eidAlAdha: 'mosque',
  firstTenDays: 'kaaba',
  arafah: 'mountain-sun',
};

interface EventRowProps {
  event: CalendarEvent;
  /** Replaces the event's dates. */
  subtitle?: string;
  isPast?: boolean;
  onPress: () => void;
}

export function EventRow({ event, subtitle, isPast, onPress }: EventRowProps): ReactElement {
  const formatters = useFormatters();
  return (
    <ListRow
      icon={EVENT_ICONS[event.id] ?? (event.kind === 'NIGHT' ? 'moon' : 'star')}
      tone={isPast ? 'neutral' : 'accent'}
      title={formatters.t(`calendar.events.${event.id}.name`)}
      subtitle={subtitle ?? formatEventDates(formatters, event)}
      onPress={onPress}
    />
  );
}
