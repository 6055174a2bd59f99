import { useDeferredValue, useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { listDates, type DateRange, type IsoDate } from '../../../core/time/isoDate';
import { Footnote } from '../../components/Section';
import { Text } from '../../components/Text';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { TimetableRow } from './TimetableRow';

/** The part of the window that the screen's header and the column headings cover. */
const HEADER_HEIGHT = 240;
const ROW_HEIGHT = 44;
/** The window width, in units of the text size, that seven columns need. */
const MIN_SINGLE_LINE_WIDTH = 360;
const STACKED_DAY_CLASS_NAME = 'w-full flex-row items-baseline gap-2 ps-2 pt-1';

/** With less room the day takes a line of its own, and with large text the times take two. */
function useRowLayout(): { dayClassName: string; timeClassName: string; rowHeight: number } {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  return {
    dayClassName:
      width / fontScale < MIN_SINGLE_LINE_WIDTH ? STACKED_DAY_CLASS_NAME : 'w-[68px] ps-2',
    timeClassName: isCompact ? 'w-1/3' : 'min-w-8 flex-1',
    rowHeight: ROW_HEIGHT * Math.max(1, fontScale),
  };
}

interface TimetableProps {
  range: DateRange;
  settings: LocatedSettings;
  onSelect: (date: IsoDate) => void;
}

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
  const { t, formatTimeName } = useFormatters();
  const today = useToday();
  const { height } = useWindowDimensions();
  const { rowHeight, ...classNames } = useRowLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleRowCount = Math.max(1, Math.ceil((height - HEADER_HEIGHT) / rowHeight));
  // The rows below the screen's edge mount, and change their month, after the paint.
  const deferredRange = useDeferredValue<DateRange | null>(range, null);
  const dates = [
    ...listDates(range).slice(0, visibleRowCount),
    ...(deferredRange ? listDates(deferredRange).slice(visibleRowCount) : []),
  ];
  const columnNames = TIME_NAMES.map((timeName) => formatTimeName(timeName));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [range.start]);

  function revealRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.y + layout.height > height - HEADER_HEIGHT) {
      scrollRef.current?.scrollTo({ y: layout.y - layout.height, animated: false });
    }
  }

  return (
    <View className="mx-2 flex-1 overflow-hidden rounded-t-card border border-b-0 border-border bg-surface">
      <View className="flex-row flex-wrap border-b border-border px-1 py-2.5">
        <View className={classNames.dayClassName} />
        {columnNames.map((name) => (
          <Text
            key={name}
            variant="small"
            color="textSecondary"
            align="center"
            className={classNames.timeClassName}
          >
            {name}
          </Text>
        ))}
      </View>
      <ScrollView ref={scrollRef} contentContainerClassName="p-1 pb-6">
        {dates.map((date, index) => (
          <TimetableRow
            // A change of month updates the rows in place. Today's mounts, so that it reports a layout.
            key={date === today ? date : index}
            {...{ date, settings, onSelect, ...classNames }}
            hijriDay={index + 1}
            isToday={date === today}
            accessibilityHint={columnNames.join(t('common.listSeparator'))}
            onLayout={date === today ? revealRow : undefined}
          />
        ))}
        {deferredRange && <TimetableNotes range={deferredRange} settings={settings} />}
      </ScrollView>
    </View>
  );
}
