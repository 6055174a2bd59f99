import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateDayProgress } from '../../../core/prayer/calculateDayProgress';
import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { findNextEvent } from '../../../core/prayer/prayerTimeline';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { MINUTE_MS, type IsoDate } from '../../../core/time/isoDate';
import { DurationNumerals } from '../../components/DurationNumerals';
import { Text } from '../../components/Text';
import { useCurrentMinuteMs } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout, useIsNarrowLayout } from '../../hooks/useIsCompactLayout';
import { SunArc } from './SunArc';

interface CountdownProps {
  today: IsoDate;
  settings: LocatedSettings;
}

/** The only part of the card that re-renders every minute. */
export function Countdown({ today, settings }: CountdownProps): ReactElement {
  const { t, formatDuration, formatTime, formatTimeName } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const isCompact = useIsCompactLayout();
  const nowMs = useCurrentMinuteMs();
  const nextEvent = findNextEvent(nowMs, settings);
  const remainingMinutes = Math.ceil((nextEvent.instantMs - nowMs) / MINUTE_MS);
  const title =
    nextEvent.timeName === 'sunrise'
      ? t('today.countdown.fajrEndsIn')
      : t('today.countdown.startsIn', { name: formatTimeName(nextEvent.timeName, nextEvent.date) });
  // The strip beneath shows only today's times, so another date's time is stated here.
  const timeText =
    nextEvent.date === today
      ? ''
      : t('today.countdown.at', { time: formatTime(nextEvent.instantMs) });

  return (
    <View className="pb-3">
      <SunArc progress={calculateDayProgress(nowMs, calculatePrayerTimes(today, settings))} />
      <View
        accessible
        role="timer"
        aria-label={`${title} ${formatDuration(remainingMinutes)} ${timeText}`.trim()}
        className={`min-h-[78px] items-center ${isCompact ? '' : '-mt-16'}`}
      >
        <Text weight="semibold" color="textSecondary">
          {title}
        </Text>
        <DurationNumerals
          totalMinutes={remainingMinutes}
          variant={isNarrow && !isCompact && remainingMinutes >= 60 ? 'tabTitle' : 'display'}
        />
        {timeText !== '' && (
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        )}
      </View>
    </View>
  );
}
