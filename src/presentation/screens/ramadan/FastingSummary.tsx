import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findFastingDay } from '../../../core/ramadan/fastingDay';
import { isFeastDate } from '../../../core/ramadan/makeupRules';
import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatRelativeDay } from '../calendar/formatCalendarText';
import { FastCountdown } from './FastCountdown';
import { FastStatusRow } from './FastStatusRow';
import { FastTimes } from './FastTimes';
import { formatFastingTitle } from './formatFastingTitle';
import { SightingQuestion } from './SightingQuestion';
import { SightingShiftNotice } from './SightingShiftNotice';

interface FastingSummaryProps {
  settings: LocatedSettings;
  records: RamadanRecords;
  onOpenRamadan?: () => void;
}

/** The current or next fast. It re-renders at each prayer time, and its countdown each minute. */
export function FastingSummary(props: FastingSummaryProps): ReactElement {
  const { settings, records, onOpenRamadan } = props;
  const formatters = useFormatters();
  const { t, formatDate } = formatters;
  const isCompact = useIsCompactLayout();
  const today = useToday();
  const day = findFastingDay(useCurrentEvent(settings), records);
  const { date, period, sightingEvening, hasCountdown, statusDate } = day;
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {!isCompact && <IconTile icon="moon" tone="accent" />}
          <View className="flex-1">
            <Text role="heading" variant="rowTitle">
              {formatFastingTitle(formatters, day, today, records)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${formatRelativeDay(formatters, date, today)} · ${formatDate(date, 'medium')}`}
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
      {statusDate && <FastStatusRow date={statusDate} {...{ today, period, records }} />}
    </View>
  );
}
