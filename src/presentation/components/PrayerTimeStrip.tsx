import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { calculatePrayerTimes } from '../../core/prayer/calculatePrayerTimes';
import { TIME_NAMES, type TimeName } from '../../core/prayer/prayerNames';
import type { LocatedSettings } from '../../core/settings/settingsSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { useFormatters } from '../hooks/useFormatters';
import { useIsCompactLayout, useIsNarrowLayout } from '../hooks/useIsCompactLayout';
import { CheckCircle } from './CheckCircle';
import { Icon } from './Icon';
import { Text } from './Text';
import { TimezoneNote } from './TimezoneNote';
import { TIME_ICONS } from './timeIcons';

export interface PrayerMark {
  isMarked: boolean;
  onToggle: () => void;
}

interface TimeCellProps {
  timeName: TimeName;
  date: IsoDate;
  instantMs: number;
  isEstimated: boolean;
  isCurrent: boolean;
  mark: PrayerMark | undefined;
}

function TimeCell({
  timeName,
  date,
  instantMs,
  isEstimated,
  isCurrent,
  mark,
}: TimeCellProps): ReactElement {
  const { t, formatTime, formatTimeParts, formatTimeName } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const name = formatTimeName(timeName, date);
  const { digits, period } = formatTimeParts(instantMs);
  const label = `${name} ${formatTime(instantMs)}${isEstimated ? `, ${t('today.estimated')}` : ''}`;
  const secondaryColor = isCurrent ? 'primary' : 'textSecondary';
  const className = `items-center rounded-control py-2 ${useIsCompactLayout() ? 'w-1/3' : 'flex-auto'} ${isCurrent ? 'bg-primary-container' : ''}`;
  const content = (
    <>
      <View className="mb-1 h-6 justify-center">
        {mark?.isMarked ? (
          <CheckCircle isChecked size={20} />
        ) : (
          <Icon source={TIME_ICONS[timeName]} size={22} color={secondaryColor} />
        )}
      </View>
      <Text variant="small" color={secondaryColor}>
        {isEstimated ? `${name}*` : name}
      </Text>
      <Text
        variant={isNarrow ? 'timeSmall' : 'time'}
        color={isCurrent ? 'primary' : 'text'}
        isTabular
      >
        {digits}
      </Text>
      {period && (
        <Text variant="small" weight="regular" color={secondaryColor}>
          {period}
        </Text>
      )}
    </>
  );

  if (!mark) {
    return (
      <View accessible role="group" aria-label={label} className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={mark.isMarked}
      onPress={() => mark.onToggle()}
      className={`active:opacity-60 ${className}`}
    >
      {content}
    </Pressable>
  );
}

interface PrayerTimeStripProps {
  date: IsoDate;
  settings: LocatedSettings;
  currentTimeName?: TimeName;
  /** Makes each time for which it returns a mark pressable. */
  getMark?: (timeName: TimeName) => PrayerMark | undefined;
}

/** The six times of `date`, side by side. */
export function PrayerTimeStrip({
  date,
  settings,
  currentTimeName,
  getMark,
}: PrayerTimeStripProps): ReactElement {
  const { t } = useFormatters();
  const times = calculatePrayerTimes(date, settings);
  return (
    <View className="gap-1">
      <View className={`flex-row ${useIsCompactLayout() ? 'flex-wrap' : ''}`}>
        {TIME_NAMES.map((timeName) => (
          <TimeCell
            key={timeName}
            timeName={timeName}
            date={date}
            instantMs={times[timeName]}
            isEstimated={times.estimatedTimeNames.includes(timeName)}
            isCurrent={timeName === currentTimeName}
            mark={getMark?.(timeName)}
          />
        ))}
      </View>
      {times.estimatedTimeNames.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center" className="px-2">
          {t('today.estimatedNote')}
        </Text>
      )}
      <TimezoneNote timezone={settings.timezone} instantMs={times.dhuhr} />
    </View>
  );
}
