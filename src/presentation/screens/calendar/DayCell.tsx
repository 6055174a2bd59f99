import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { getDateParts, type IsoDate } from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { EVENT_KINDS, EventMarker } from './EventMarker';

/** Just under a seventh, so that rounding cannot wrap the last cell of a week. */
export const CELL_WIDTH_PERCENT = 14.28;
const CELL_STYLE = { width: `${CELL_WIDTH_PERCENT}%` } as const;
const MAX_CELL_FONT_SCALE = 1.5;

interface DayCellProps {
  date: IsoDate;
  hijriDay: number;
  isToday: boolean;
  events: CalendarEvent[];
  onSelect: (date: IsoDate) => void;
}

const HijriDayText = memo(function HijriDayText({
  hijriDay,
  isToday,
}: Pick<DayCellProps, 'hijriDay' | 'isToday'>): ReactElement {
  return (
    <Text
      variant="rowTitle"
      weight="bold"
      color={isToday ? 'onPrimary' : 'text'}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
    >
      {hijriDay}
    </Text>
  );
});

export function DayCell({ date, hijriDay, isToday, events, onSelect }: DayCellProps): ReactElement {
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
      style={CELL_STYLE}
      className={`items-center rounded-[14px] border border-surface pb-3.5 pt-1 active:opacity-60 ${isToday ? 'bg-primary' : eventClassName}`}
    >
      <HijriDayText hijriDay={hijriDay} isToday={isToday} />
      <Text
        variant="small"
        weight="regular"
        color={isToday ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {getDateParts(date).day}
      </Text>
      {kinds.length > 0 && (
        <View className="-mb-2.5 h-2.5 flex-row items-center gap-0.5">
          {kinds.map((kind) => (
            <EventMarker key={kind} kind={kind} isOnPrimary={isToday} />
          ))}
        </View>
      )}
    </Pressable>
  );
}
