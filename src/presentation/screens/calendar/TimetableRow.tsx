import { memo, type ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { TIME_NAMES } from '../../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { FRIDAY, getWeekday, type IsoDate } from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

interface TimetableRowProps extends Pick<ViewProps, 'onLayout' | 'accessibilityHint'> {
  date: IsoDate;
  hijriDay: number;
  isToday: boolean;
  settings: LocatedSettings;
  dayClassName: string;
  timeClassName: string;
  onSelect: (date: IsoDate) => void;
}

export const TimetableRow = memo(function TimetableRow({
  date,
  hijriDay,
  isToday,
  settings,
  dayClassName,
  timeClassName,
  onSelect,
  ...viewProps
}: TimetableRowProps): ReactElement {
  const { formatDate, formatTimeParts } = useFormatters();
  const times = calculatePrayerTimes(date, settings);
  const fridayClassName = getWeekday(date) === FRIDAY ? 'bg-surface-muted' : '';
  return (
    <Pressable
      {...viewProps}
      role="button"
      onPress={() => onSelect(date)}
      className={`min-h-11 flex-row flex-wrap items-center rounded-xl py-1 active:opacity-60 ${isToday ? 'bg-primary-container' : fridayClassName}`}
    >
      <View className={dayClassName}>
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
          // Tabular figures and an asterisk together do not fit a narrow column.
          isTabular={!times.estimatedTimeNames.includes(timeName)}
          className={timeClassName}
        >
          {`${formatTimeParts(times[timeName]).digits}${times.estimatedTimeNames.includes(timeName) ? '*' : ''}`}
        </Text>
      ))}
    </Pressable>
  );
});
