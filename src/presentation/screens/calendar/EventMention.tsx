import { useMemo, useState, type ReactElement } from 'react';

import { listEventMentions, type EventOnDate } from '../../../core/calendar/listEvents';
import { findSightingShift } from '../../../core/ramadan/ramadanPeriod';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { ListCard } from '../../components/Card';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useRamadanRecords } from '../ramadan/useRamadanRecords';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';

export function EventMention({ settings }: { settings: LocatedSettings }): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  const records = useRamadanRecords();
  const [openMention, setOpenMention] = useState<EventOnDate>();
  // Follows the user's sighting, so that Eid is not announced on a 30th day of fasting.
  const mentions = useMemo(
    () =>
      records
        ? listEventMentions(today, settings.hijriAdjust + findSightingShift(today, records))
        : [],
    [today, settings.hijriAdjust, records],
  );

  function formatRelativeDate({ event, date }: EventOnDate): string {
    if (event.kind === 'NIGHT') {
      return t(date === today ? 'calendar.tonight' : 'calendar.tomorrowNight');
    }
    return t(date === today ? 'common.today' : 'calendar.tomorrow');
  }

  return (
    <>
      {mentions.length > 0 && (
        <ListCard>
          {mentions.map((mention) => (
            <EventRow
              key={mention.event.id}
              event={mention.event}
              subtitle={formatRelativeDate(mention)}
              onPress={() => setOpenMention(mention)}
            />
          ))}
        </ListCard>
      )}
      {openMention && <EventSheet {...openMention} onClose={() => setOpenMention(undefined)} />}
    </>
  );
}
