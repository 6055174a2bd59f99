import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { findUnshortenedTimes } from '../../../core/ramadan/fastingDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { Footnote } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const FAST_TIMES = [
  { timeName: 'fajr', labelKey: 'ramadan.suhoorEnds' },
  { timeName: 'maghrib', labelKey: 'ramadan.iftar' },
] as const;

interface FastTimesProps {
  date: IsoDate;
  settings: LocatedSettings;
}

/** The end of suhoor and iftar, each with its calculated time if an offset shortens the fast. */
export function FastTimes({ date, settings }: FastTimesProps): ReactElement {
  const { t, formatTime } = useFormatters();
  const isCompact = useIsCompactLayout();
  const times = calculatePrayerTimes(date, settings);
  const unshortenedTimes = findUnshortenedTimes(date, settings);
  const isEstimated = FAST_TIMES.some(({ timeName }) =>
    times.estimatedTimeNames.includes(timeName),
  );
  return (
    <View className="gap-2">
      <View className={`gap-2 ${isCompact ? '' : 'flex-row'}`}>
        {FAST_TIMES.map(({ timeName, labelKey }) => (
          <View
            key={timeName}
            accessible
            className={`rounded-control bg-accent-container px-3 py-2 ${isCompact ? '' : 'flex-1'}`}
          >
            <Text variant="caption" weight="semibold" color="accent">
              {`${t(labelKey)}${times.estimatedTimeNames.includes(timeName) ? '*' : ''}`}
            </Text>
            <Text variant="screenTitle" isTabular>
              {formatTime(times[timeName])}
            </Text>
            {unshortenedTimes[timeName] !== undefined && (
              <Text variant="caption" weight="semibold">
                {t('ramadan.calculatedTime', { time: formatTime(unshortenedTimes[timeName]) })}
              </Text>
            )}
          </View>
        ))}
      </View>
      {Object.keys(unshortenedTimes).length > 0 && (
        <Footnote>{t('ramadan.shortenedNote')}</Footnote>
      )}
      {isEstimated && <Footnote>{t('today.estimatedNote')}</Footnote>}
    </View>
  );
}
