import { useState, type ReactElement } from 'react';

import { convertToHijri } from '../../../core/hijri/convertToHijri';
import { FIRST_RAMADAN_YEAR, LAST_RAMADAN_YEAR } from '../../../core/ramadan/ramadanGrid';
import { getRamadanPeriod, type RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { Deferred } from '../../components/Deferred';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDateRange } from '../calendar/formatCalendarText';
import { FastGrid } from './FastGrid';
import { SightingSection } from './SightingSection';

/** Starts at the current Hijri year, and reaches the next one and every earlier one. */
export function RamadanYear({ records }: { records: RamadanRecords }): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const currentYear = convertToHijri(useToday(), records.hijriAdjust).year;
  const [year, setYear] = useState(currentYear);
  const period = getRamadanPeriod(year, records);
  const lastYear = Math.min(currentYear + 1, LAST_RAMADAN_YEAR);
  return (
    <>
      <PeriodNavigator
        title={t('ramadan.yearTitle', { year })}
        subtitle={formatDateRange(formatters, period)}
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onPrevious={year > FIRST_RAMADAN_YEAR ? () => setYear(year - 1) : undefined}
        onNext={year < lastYear ? () => setYear(year + 1) : undefined}
      />
      <FastGrid period={period} records={records} />
      <Deferred>
        <SightingSection period={period} />
      </Deferred>
    </>
  );
}
