import { useState, type ReactElement } from 'react';

import { listDateEvents, type CalendarEvent } from '../../../core/calendar/listEvents';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { isDateInRange, SUPPORTED_DATE_RANGE, type IsoDate } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { PrayerTimeStrip } from '../../components/PrayerTimeStrip';
import { Footnote, Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { formatSupportedYears } from './formatCalendarText';

function DayTimes({ date }: { date: IsoDate }): ReactElement {
  const formatters = useFormatters();
  const settings = useSettings();
  if (!hasLocation(settings))
    return <Footnote>{formatters.t('common.noLocation.message')}</Footnote>;
  if (!isDateInRange(date, SUPPORTED_DATE_RANGE)) {
    return <Footnote>{formatSupportedYears(formatters)}</Footnote>;
  }
  return <PrayerTimeStrip date={date} settings={settings} />;
}

export function DaySheet({ date, onClose }: { date: IsoDate; onClose: () => void }): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const events = listDateEvents(date, useSettings().hijriAdjust);
  const [openEvent, setOpenEvent] = useState<CalendarEvent>();
  if (openEvent) return <EventSheet event={openEvent} date={date} onClose={onClose} />;
  return (
    <Sheet title={formatHijriDate(date)} subtitle={formatDate(date, 'full')} onClose={onClose}>
      {events.length > 0 && (
        <ListCard>
          {events.map((event) => (
            <EventRow key={event.id} event={event} onPress={() => setOpenEvent(event)} />
          ))}
        </ListCard>
      )}
      <Section label={t('calendar.prayerTimes')}>
        <DayTimes date={date} />
      </Section>
    </Sheet>
  );
}
