import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import {
  getWeekday,
  isDateInRange,
  listDates,
  type DateRange,
  type IsoDate,
} from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useOrderedWeekdays } from '../../components/WeekdayPicker';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { CELL_WIDTH_PERCENT, DayCell } from './DayCell';
import { EVENT_KINDS, EventMarker } from './EventMarker';

/** Below this window width, seven 44-point cells do not fit between the gutters. */
const MIN_GUTTER_WIDTH = 352;

const WeekdayHeadings = memo(function WeekdayHeadings(): ReactElement {
  const { formatWeekday } = useFormatters();
  const weekdays = useOrderedWeekdays();
  return (
    <View aria-hidden className="flex-row pb-2">
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="small"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          className="flex-1"
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});

const MarkerLegend = memo(function MarkerLegend(): ReactElement {
  const { t } = useFormatters();
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 px-2 pt-2">
      {EVENT_KINDS.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <EventMarker kind={kind} />
          <Text variant="small" weight="regular" color="textSecondary">
            {t(`calendar.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
});

interface MonthGridProps {
  range: DateRange;
  events: CalendarEvent[];
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ range, events, onSelect }: MonthGridProps): ReactElement {
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_GUTTER_WIDTH;
  const firstColumnIndex = useOrderedWeekdays().indexOf(getWeekday(range.start));
  return (
    <View
      className={`rounded-card border border-border bg-surface py-3 ${isNarrow ? '-mx-3' : 'px-1'}`}
    >
      <WeekdayHeadings />
      <View className="flex-row flex-wrap">
        <View style={{ width: `${firstColumnIndex * CELL_WIDTH_PERCENT}%` }} />
        {/* Keyed by Hijri day, so that a change of month updates the cells instead of mounting them. */}
        {listDates(range).map((date, index) => (
          <DayCell
            key={index}
            date={date}
            hijriDay={index + 1}
            isToday={date === today}
            events={events.filter((event) => isDateInRange(date, event))}
            onSelect={onSelect}
          />
        ))}
      </View>
      <MarkerLegend />
    </View>
  );
}
