import { memo, type ReactElement } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import {
  FRIDAY,
  getWeekday,
  listDates,
  type DateRange,
  type IsoDate,
} from '../../../core/time/isoDate';
import { Deferred } from '../../components/Deferred';
import { Footnote } from '../../components/Section';
import { Text } from '../../components/Text';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const INITIAL_ROW_COUNT = 14;

/** The window width, in units of the text size, that seven columns need. */
const MIN_SINGLE_LINE_WIDTH = 360;
const STACKED_DAY_CLASS_NAME = 'w-full flex-row items-baseline gap-2 ps-2';

/** With less room the day takes a line of its own, and with large text the times take two. */
function useColumnClassNames(): { day: string; time: string } {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  return {
    day: width / fontScale < MIN_SINGLE_LINE_WIDTH ? STACKED_DAY_CLASS_NAME : 'w-[68px] ps-2',
    time: isCompact ? 'w-1/3' : 'min-w-8 flex-1',
  };
}

interface TimetableProps {
  range: DateRange;
  settings: LocatedSettings;
  onSelect: (date: IsoDate) => void;
}

interface TimetableRowProps extends Omit<TimetableProps, 'range'> {
  date: IsoDate;
  hijriDay: number;
  isToday: boolean;
}

const TimetableRow = memo(function TimetableRow(props: TimetableRowProps): ReactElement {
  const { date, hijriDay, isToday, settings, onSelect } = props;
  const { formatDate, formatTimeParts } = useFormatters();
  const classNames = useColumnClassNames();
  const times = calculatePrayerTimes(date, settings);
  const fridayClassName = getWeekday(date) === FRIDAY ? 'bg-surface-muted' : '';
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(date)}
      className={`min-h-11 flex-row flex-wrap items-center rounded-xl py-1 active:opacity-60 ${isToday ? 'bg-primary-container' : fridayClassName}`}
    >
      <View className={classNames.day}>
        <Text variant="caption" weight="bold" color={isToday ? 'primary' : 'text'}>
          {`${hijriDay} ${formatDate(date, 'weekdayShort')}`}
        </Text>
        <Text variant="small" weight="regular" color="textSecondary">
          {formatDate(date, 'short')}
        </Text>
      </View>
      {TIME_NAMES.map((timeName) => (
        <Text
          key={timeName}
          variant="caption"
          weight={isToday ? 'bold' : 'regular'}
          color={isToday ? 'primary' : 'text'}
          align="center"
          className={classNames.time}
        >
          {`${formatTimeParts(times[timeName]).digits}${times.estimatedTimeNames.includes(timeName) ? '*' : ''}`}
        </Text>
      ))}
    </Pressable>
  );
});

function TimetableNotes({ range, settings }: Omit<TimetableProps, 'onSelect'>): ReactElement {
  const { t } = useFormatters();
  const hasEstimates = listDates(range).some(
    (date) => calculatePrayerTimes(date, settings).estimatedTimeNames.length > 0,
  );
  return (
    <View className="gap-1 px-1 pt-3">
      {hasEstimates && <Footnote>{t('today.estimatedNote')}</Footnote>}
      <TimezoneNote
        timezone={settings.timezone}
        instantMs={calculatePrayerTimes(range.start, settings).dhuhr}
      />
    </View>
  );
}

/** The six times of each day in `range`, under column headings that stay in view. */
export function Timetable({ range, settings, onSelect }: TimetableProps): ReactElement {
  const { formatTimeName } = useFormatters();
  const today = useToday();
  const classNames = useColumnClassNames();
  const dates = listDates(range);
  return (
    <View className="mx-2 flex-1 overflow-hidden rounded-t-card border border-b-0 border-border bg-surface">
      <View className="flex-row flex-wrap border-b border-border px-1 py-2.5">
        <View className={classNames.day} />
        {TIME_NAMES.map((timeName) => (
          <Text
            key={timeName}
            variant="small"
            color="textSecondary"
            align="center"
            className={classNames.time}
          >
            {formatTimeName(timeName)}
          </Text>
        ))}
      </View>
      <FlatList
        // A new month starts at its first day, and renders only the first screen of rows at once.
        key={range.start}
        data={dates}
        keyExtractor={(date) => date}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerClassName="p-1 pb-6"
        renderItem={({ item: date, index }) => (
          <TimetableRow
            {...{ date, settings, onSelect }}
            hijriDay={index + 1}
            isToday={date === today}
          />
        )}
        ListFooterComponent={
          <Deferred>
            <TimetableNotes range={range} settings={settings} />
          </Deferred>
        }
      />
    </View>
  );
}
