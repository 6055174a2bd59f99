import { memo, type ReactElement } from 'react';

import { listMonthEvents, listYearEvents } from '../../../core/calendar/listEvents';
import { getHijriMonthRange, type HijriMonth } from '../../../core/hijri/hijriMonth';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { SUPPORTED_DATE_RANGE, type IsoDate } from '../../../core/time/isoDate';
import { Deferred } from '../../components/Deferred';
import { EmptyState } from '../../components/EmptyState';
import { NoLocationState } from '../../components/NoLocationState';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { EventList } from './EventList';
import { formatSupportedYears } from './formatCalendarText';
import { HijriAdjustNote } from './HijriAdjustNote';
import { MonthGrid } from './MonthGrid';
import { Timetable } from './Timetable';
import { YearEvents } from './YearEvents';

export const CALENDAR_VIEWS = ['month', 'timetable', 'events'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

interface CalendarContentProps extends HijriMonth {
  view: CalendarView;
  onSelectDate: (date: IsoDate) => void;
}

/** Memoised, so that opening a day's sheet does not render the month again. */
export const CalendarContent = memo(function CalendarContent({
  view,
  year,
  month,
  onSelectDate,
}: CalendarContentProps): ReactElement {
  const formatters = useFormatters();
  const settings = useSettings();
  const range = getHijriMonthRange({ year, month }, settings.hijriAdjust);

  if (view === 'timetable') {
    if (!hasLocation(settings)) return <NoLocationState />;
    if (range.start < SUPPORTED_DATE_RANGE.start || range.end > SUPPORTED_DATE_RANGE.end) {
      return <EmptyState icon="clock" message={formatSupportedYears(formatters)} />;
    }
    return <Timetable range={range} settings={settings} onSelect={onSelectDate} />;
  }
  if (view === 'events') {
    return (
      <>
        <YearEvents events={listYearEvents(year, settings.hijriAdjust)} />
        <HijriAdjustNote />
      </>
    );
  }
  const events = listMonthEvents({ year, month }, settings.hijriAdjust);
  return (
    <>
      <MonthGrid range={range} events={events} onSelect={onSelectDate} />
      <Section label={formatters.t('calendar.monthEvents')}>
        <EventList events={events} />
      </Section>
      <Deferred>
        <HijriAdjustNote />
      </Deferred>
    </>
  );
});
