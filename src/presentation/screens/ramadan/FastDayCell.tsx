import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import type { FastStatus } from '../../../core/ramadan/ramadanSchemas';
import { hasLocation, type Settings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { Icon } from '../../components/Icon';
import { TONES } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { STATUS_STYLES } from './statusStyles';

interface FastDayCellProps {
  date: IsoDate;
  day: number;
  status: FastStatus | undefined;
  isToday: boolean;
  isEid: boolean;
  settings: Settings;
  onSelect: (date: IsoDate) => void;
}

export const FastDayCell = memo(function FastDayCell(props: FastDayCellProps): ReactElement {
  const { date, day, status, isToday, isEid, settings, onSelect } = props;
  const { t, formatDate, formatTimeParts } = useFormatters();
  const times = hasLocation(settings) && !isEid ? calculatePrayerTimes(date, settings) : undefined;
  const timeTexts = times
    ? [times.fajr, times.maghrib].map((ms) => formatTimeParts(ms).digits)
    : [];
  const detailLines = isEid ? [t('ramadan.eid')] : timeTexts;
  const dateText = formatDate(date, 'short');
  const label = [
    t('ramadan.day', { day }),
    dateText,
    ...detailLines,
    status ? t(`ramadan.statuses.${status}`) : t('ramadan.status.none'),
    ...(isToday ? [t('common.today')] : []),
  ].join(t('common.listSeparator'));
  const statusStyle = status && STATUS_STYLES[status];
  const tone = statusStyle && TONES[statusStyle.tone];
  const borderClassName = isToday ? 'border-2 border-primary' : 'border border-border p-px';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onSelect(date)}
      className={`min-h-11 flex-1 items-center rounded-[14px] active:opacity-60 ${borderClassName} ${tone?.className ?? 'bg-surface'}`}
    >
      <Text variant="rowTitle" weight="bold" color={tone?.color} className="pt-1">
        {day}
      </Text>
      {statusStyle && (
        <View className="absolute end-0.5 top-2.5">
          <Icon source={statusStyle.icon} size={10} color={tone?.color} />
        </View>
      )}
      <Text variant="small" weight="regular" color="textSecondary" align="center">
        {dateText}
      </Text>
      <Text variant="small" align="center" isTabular className="py-1">
        {detailLines.join('\n')}
      </Text>
    </Pressable>
  );
});
