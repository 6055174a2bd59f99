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
import { FastStatusSheet } from './FastStatusSheet';
import { STATUS_STYLES } from './statusStyles';

interface TodayStatusProps {
  today: IsoDate;
  period: RamadanPeriod;
  records: RamadanRecords;
}

/** Follows the calendar date, so that the fast just ended can still be logged after iftar. */
export function TodayStatus({ today, period, records }: TodayStatusProps): ReactElement {
  const { t } = useFormatters();
  const status = findFastStatus(records.fastLogs, today);
  return (
    <>
      <Divider />
      <SheetRow
        // A new date closes an open sheet, which would otherwise switch days at midnight.
        key={today}
        {...(status ? STATUS_STYLES[status] : { icon: 'pen', tone: 'neutral' })}
        title={status ? t(`ramadan.statuses.${status}`) : t('ramadan.status.log')}
        subtitle={`${t('common.today')} · ${t('ramadan.day', { day: getRamadanDay(period, today) })}`}
        renderSheet={(onClose) => <FastStatusSheet date={today} {...{ records, onClose }} />}
      />
    </>
  );
}
