import { useState, type ReactElement } from 'react';

import { listEventMentions, type EventOnDate } from '../../../core/calendar/listEvents';
import { findSightingShift } from '../../../core/ramadan/ramadanPeriod';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { ListCard } from '../../components/Card';
import { useToday } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useRamadanRecords } from '../ramadan/useRamadanRecords';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { formatRelativeEventDay } from './formatCalendarText';

export function EventMention({ settings }: { settings: LocatedSettings }): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const isBeforeFajr = useCurrentEvent(settings).date < today;
  const records = useRamadanRecords();
  const [openMention, setOpenMention] = useState<EventOnDate>();
  // Follows the user's sighting, so that Eid is not announced on a 30th day of fasting.
  const mentions = records
    ? listEventMentions(
        today,
        settings.hijriAdjust + findSightingShift(today, records),
        isBeforeFajr,
      )
    : [];

  return (
    <>
      {mentions.length > 0 && (
        <ListCard>
          {mentions.map((mention) => (
            <EventRow
              key={mention.event.id}
              event={mention.event}
              subtitle={formatRelativeEventDay(formatters, mention, today)}
              onPress={() => setOpenMention(mention)}
            />
          ))}
        </ListCard>
      )}
      {openMention && <EventSheet {...openMention} onClose={() => setOpenMention(undefined)} />}
    </>
  );
}
