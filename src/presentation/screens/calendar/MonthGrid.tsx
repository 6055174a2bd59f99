import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { listWeekRows } from '../../../core/calendar/listWeekRows';
import {
  countDaysBetween,
  getDateParts,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';
import { EventMarker } from './EventMarker';

const EVENT_KINDS = ['DAY', 'NIGHT', 'MONTHLY'] as const;
const MAX_CELL_FONT_SCALE = 1.5;
/** Below this window width, seven 44-point cells do not fit between the gutters. */
const MIN_GUTTER_WIDTH = 352;

interface DayCellProps {
  date: IsoDate;
  hijriDay: number;
  isToday: boolean;
  events: CalendarEvent[];
  onSelect: (date: IsoDate) => void;
}

function DayCell({ date, hijriDay, isToday, events, onSelect }: DayCellProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const kinds = EVENT_KINDS.filter((kind) => events.some((event) => event.kind === kind));
  const label = [
    hijriDay,
    formatDate(date, 'long'),
    ...(isToday ? [t('common.today')] : []),
    ...events.map(({ id }) => t(`calendar.events.${id}.name`)),
  ].join(t('common.listSeparator'));
  const eventClassName = kinds.includes('DAY') ? 'bg-accent-container' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onSelect(date)}
      className={`flex-1 items-center rounded-[14px] border border-surface py-1 active:opacity-60 ${isToday ? 'bg-primary' : eventClassName}`}
    >
      <Text
        variant="rowTitle"
        weight="bold"
        color={isToday ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {hijriDay}
      </Text>
      <Text
        variant="small"
        weight="regular"
        color={isToday ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {getDateParts(date).day}
      </Text>
      <View className="h-2.5 flex-row items-center gap-0.5">
        {kinds.map((kind) => (
          <EventMarker key={kind} kind={kind} isOnPrimary={isToday} />
        ))}
      </View>
    </Pressable>
  );
}

interface MonthGridProps {
  range: DateRange;
  events: CalendarEvent[];
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ range, events, onSelect }: MonthGridProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_GUTTER_WIDTH;
  const weekRows = listWeekRows(range, useLocalePreferences().firstWeekday);
  return (
    <View
      className={`rounded-card border border-border bg-surface py-3 ${isNarrow ? '-mx-3' : 'px-1'}`}
    >
      <View aria-hidden className="flex-row pb-2">
        {weekRows[0]?.map((date, index) => (
          <Text
            key={index}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            className="flex-1"
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {/* Positional keys let a change of month update the cells instead of mounting new ones. */}
      {weekRows.map((dates, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {dates.map((date, dayIndex) =>
            isDateInRange(date, range) ? (
              <DayCell
                key={dayIndex}
                date={date}
                hijriDay={countDaysBetween(range.start, date) + 1}
                isToday={date === today}
                events={events.filter((event) => isDateInRange(date, event))}
                onSelect={onSelect}
              />
            ) : (
              <View key={dayIndex} className="flex-1 border border-surface" />
            ),
          )}
        </View>
      ))}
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
    </View>
  );
}
