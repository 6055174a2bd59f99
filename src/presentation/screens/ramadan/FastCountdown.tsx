import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import type { FastingDay } from '../../../core/ramadan/fastingDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { MINUTE_MS } from '../../../core/time/isoDate';
import { DurationNumerals } from '../../components/DurationNumerals';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentMinuteMs } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';

interface FastCountdownProps {
  day: FastingDay;
  settings: LocatedSettings;
}

/** The only part of the fasting card that re-renders every minute. */
export function FastCountdown({ day, settings }: FastCountdownProps): ReactElement {
  const { t, formatDuration } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const times = calculatePrayerTimes(day.date, settings);
  const remainingMinutes = Math.ceil((times[day.nextTimeName] - nowMs) / MINUTE_MS);
  const title = t(`ramadan.countdown.${day.isInRamadan ? day.nextTimeName : 'uncertain'}`);
  return (
    <View className="gap-2">
      <View
        accessible
        role="timer"
        aria-label={`${title} ${formatDuration(remainingMinutes)}`}
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Text weight="semibold" color="textSecondary" className="shrink">
          {title}
        </Text>
        <DurationNumerals totalMinutes={remainingMinutes} variant="tabTitle" />
      </View>
      {day.nextTimeName === 'maghrib' && (
        <ProgressBar fraction={(nowMs - times.fajr) / (times.maghrib - times.fajr)} />
      )}
    </View>
  );
}
