import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getDateParts } from '../../../core/time/isoDate';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsCompactLayout';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { QiblaShortcut } from '../qibla/QiblaShortcut';
import { DayTimesSheet } from './DayTimesSheet';

export function TodayHeader(): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const today = useToday();
  const dateSeparator = useIsNarrowLayout() ? '\n' : ' · ';
  const [isDayTimesOpen, setIsDayTimesOpen] = useState(false);
  const month = formatDate(today, 'monthShort');
  const { day } = getDateParts(today);
  const unbrokenHijriDate = formatHijriDate(today).replaceAll(' ', '\u00A0');
  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2">
      <Pressable
        role="button"
        aria-label={t('today.openDayTimes', { month, day })}
        onPress={() => setIsDayTimesOpen(true)}
        className="min-h-12 min-w-12 items-center justify-center rounded-[14px] border border-border bg-surface px-1.5 active:opacity-60"
      >
        <Text variant="sectionLabel" color="primary" maxFontSizeMultiplier={1}>
          {month}
        </Text>
        <Text variant="screenTitle" maxFontSizeMultiplier={1}>
          {day}
        </Text>
      </Pressable>
      <View className="flex-1">
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {formatDate(today, 'weekday')}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {`${formatDate(today, 'long')}${dateSeparator}${unbrokenHijriDate}`}
        </Text>
      </View>
      <QiblaShortcut />
      {isDayTimesOpen && (
        <DayTimesSheet initialDate={today} onClose={() => setIsDayTimesOpen(false)} />
      )}
    </View>
  );
}
