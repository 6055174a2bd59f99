import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { countStatus } from '../../../core/ramadan/makeupRules';
import { getGridRange, listYearLogs } from '../../../core/ramadan/ramadanGrid';
import {
  findFastStatus,
  getRamadanDay,
  type RamadanPeriod,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import { RAMADAN_STATUSES } from '../../../core/ramadan/ramadanSchemas';
import { hasLocation } from '../../../core/settings/settingsSchema';
import {
  getUtcMidnightMs,
  isDateInRange,
  listDates,
  type IsoDate,
} from '../../../core/time/isoDate';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Footnote, Section } from '../../components/Section';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSettings } from '../../hooks/useSettings';
import { FastDayCell } from './FastDayCell';
import { FastStatusSheet } from './FastStatusSheet';
import { STATUS_STYLES } from './statusStyles';

interface FastGridProps {
  period: RamadanPeriod;
  records: RamadanRecords;
}

/** One Ramadan's totals and days, and any of its logs that the days no longer cover. */
export function FastGrid({ period, records }: FastGridProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const settings = useSettings();
  const today = useToday();
  const columnCount = useIsCompactLayout() ? 3 : 5;
  const [openDate, setOpenDate] = useState<IsoDate>();
  const gridRange = getGridRange(period);
  const dates = listDates(gridRange);
  const rows = Array.from({ length: dates.length / columnCount }, (_, rowIndex) =>
    dates.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const gridLogs = records.fastLogs.filter(({ date }) => isDateInRange(date, gridRange));
  const yearLogs = listYearLogs(period, records);
  const otherLogs = yearLogs.filter(({ date }) => !isDateInRange(date, gridRange));
  return (
    <>
      <View className="flex-row flex-wrap justify-center gap-2">
        {RAMADAN_STATUSES.map((status) => (
          <Badge
            key={status}
            {...STATUS_STYLES[status]}
            label={`${t(`ramadan.grid.summary.${status}`)} ${countStatus(yearLogs, status)}`}
          />
        ))}
      </View>
      <View className="gap-1.5">
        {rows.map((rowDates, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1.5">
            {rowDates.map((date, columnIndex) => (
              <FastDayCell
                key={columnIndex}
                date={date}
                day={getRamadanDay(period, date)}
                status={findFastStatus(gridLogs, date)}
                isToday={date === today}
                isEid={date === period.eidDate}
                settings={settings}
                onSelect={setOpenDate}
              />
            ))}
          </View>
        ))}
      </View>
      {hasLocation(settings) && (
        <>
          <Footnote>{t('ramadan.grid.legend')}</Footnote>
          <TimezoneNote timezone={settings.timezone} instantMs={getUtcMidnightMs(period.start)} />
        </>
      )}
      {otherLogs.length > 0 && (
        <Section label={t('ramadan.grid.otherDays')}>
          <ListCard>
            {otherLogs.map(({ id, date, status }) => (
              <ListRow
                key={id}
                {...STATUS_STYLES[status]}
                title={formatDate(date, 'full')}
                subtitle={t(`ramadan.statuses.${status}`)}
                onPress={() => setOpenDate(date)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {openDate && (
        <FastStatusSheet date={openDate} records={records} onClose={() => setOpenDate(undefined)} />
      )}
    </>
  );
}
