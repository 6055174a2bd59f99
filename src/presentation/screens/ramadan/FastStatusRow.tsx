import type { ReactElement } from 'react';

import {
  findFastStatus,
  getRamadanDay,
  type RamadanPeriod,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import type { IsoDate } from '../../../core/time/isoDate';
import { Divider } from '../../components/Card';
import { SheetRow } from '../../components/SheetRow';
import { useFormatters } from '../../hooks/useFormatters';
import { formatRelativeDay } from '../calendar/formatCalendarText';
import { FastStatusSheet } from './FastStatusSheet';
import { STATUS_STYLES } from './statusStyles';

interface FastStatusRowProps {
  date: IsoDate;
  today: IsoDate;
  period: RamadanPeriod;
  records: RamadanRecords;
}

export function FastStatusRow({ date, today, period, records }: FastStatusRowProps): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const status = findFastStatus(records.fastLogs, date);
  return (
    <>
      <Divider />
      <SheetRow
        // A new date closes an open sheet, which would otherwise switch days at Fajr.
        key={date}
        {...(status ? STATUS_STYLES[status] : { icon: 'pen', tone: 'neutral' })}
        title={status ? t(`ramadan.statuses.${status}`) : t('ramadan.status.log')}
        subtitle={t('ramadan.status.day', {
          relativeDay: formatRelativeDay(formatters, date, today),
          day: getRamadanDay(period, date),
        })}
        renderSheet={(onClose) => <FastStatusSheet {...{ date, records, onClose }} />}
      />
    </>
  );
}
