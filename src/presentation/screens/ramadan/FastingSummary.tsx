import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findFastingDay, type FastingDay } from '../../../core/ramadan/fastingDay';
import { isFeastDate } from '../../../core/ramadan/makeupRules';
import {
  countDaysUntilRamadan,
  getRamadanDay,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { isDateInRange, type IsoDate } from '../../../core/time/isoDate';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { FastCountdown } from './FastCountdown';
import { FastTimes } from './FastTimes';
import { SightingQuestion, SightingShiftNotice } from './SightingQuestion';
import { TodayStatus } from './TodayStatus';

function formatTitle(
  t: TFunction,
  day: FastingDay,
  today: IsoDate,
  records: RamadanRecords,
): string {
  const { date, period } = day;
  if (day.isInRamadan) return t('ramadan.dayOfRamadan', { day: getRamadanDay(period, date) });
  if (day.hasCountdown) return t(date < period.start ? 'ramadan.mayBegin' : 'ramadan.mayEnd');
  if (date === period.eidDate || today === period.eidDate) return t('ramadan.eidGreeting');
  return t('ramadan.beginsIn', { count: countDaysUntilRamadan(today, records) });
}

interface FastingSummaryProps {
  settings: LocatedSettings;
  records: RamadanRecords;
  onOpenRamadan?: () => void;
}

/** The current or next fast. It re-renders at each prayer time, and its countdown each minute. */
export function FastingSummary(props: FastingSummaryProps): ReactElement {
  const { settings, records, onOpenRamadan } = props;
  const { t, formatDate } = useFormatters();
  const today = useToday();
  const day = findFastingDay(useCurrentEvent(settings), records);
  const { date, period, sightingEvening, hasCountdown } = day;
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <IconTile icon="moon" tone="accent" />
          <View className="flex-1">
            <Text role="heading" variant="rowTitle">
              {formatTitle(t, day, today, records)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${t(date > today ? 'calendar.tomorrow' : 'common.today')} · ${formatDate(date, 'medium')}`}
            </Text>
          </View>
          {onOpenRamadan && (
            <IconButton
              icon="chevron-right"
              variant="muted"
              label={t('ramadan.open')}
              onPress={onOpenRamadan}
            />
          )}
        </View>
        {hasCountdown && <FastCountdown day={day} settings={settings} />}
        {(hasCountdown || !isFeastDate(date, records)) && (
          <FastTimes date={date} settings={settings} />
        )}
        {sightingEvening && <SightingQuestion evening={sightingEvening} period={period} />}
        <SightingShiftNotice today={today} period={period} records={records} />
      </View>
      {isDateInRange(today, period) && <TodayStatus {...{ today, period, records }} />}
    </View>
  );
}
