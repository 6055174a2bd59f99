import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getGridRange } from '../../../core/ramadan/ramadanGrid';
import {
  findFastStatus,
  findRamadanPeriod,
  getRamadanDay,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import { RAMADAN_STATUSES, type FastStatus } from '../../../core/ramadan/ramadanSchemas';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { isDateInRange, type IsoDate } from '../../../core/time/isoDate';
import { setFastStatus } from '../../../domain/ramadan/setFastStatus';
import { Button } from '../../components/Button';
import { OptionCard } from '../../components/OptionCard';
import { Footnote } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { FastTimes } from './FastTimes';
import { STATUS_STYLES } from './statusStyles';

interface FastStatusSheetProps {
  date: IsoDate;
  records: RamadanRecords;
  onClose: () => void;
}

export function FastStatusSheet({ date, records, onClose }: FastStatusSheetProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const settings = useSettings();
  const isFuture = date > useToday();
  const saveStatus = useDomainAction(setFastStatus);
  const period = findRamadanPeriod(date, records);
  const currentStatus = findFastStatus(records.fastLogs, date);
  const isInGrid = isDateInRange(date, getGridRange(period));

  async function selectStatus(status: FastStatus | undefined): Promise<void> {
    if (await saveStatus(date, status)) onClose();
  }

  return (
    <Sheet
      title={
        isInGrid
          ? t('ramadan.dayOfRamadan', { day: getRamadanDay(period, date) })
          : formatHijriDate(date)
      }
      subtitle={formatDate(date, 'full')}
      onClose={onClose}
    >
      {hasLocation(settings) && <FastTimes date={date} settings={settings} />}
      {isInGrid && date === period.eidDate && <Footnote>{t('ramadan.status.eidNote')}</Footnote>}
      {isFuture && date <= period.end && <Footnote>{t('ramadan.status.futureNote')}</Footnote>}
      {currentStatus === 'MAKEUP_DONE' && <Footnote>{t('ramadan.status.makeupNote')}</Footnote>}
      <View role="radiogroup" aria-label={formatDate(date, 'full')} className="gap-2">
        {RAMADAN_STATUSES.filter((status) => !isFuture || status !== 'FASTED').map((status) => (
          <OptionCard
            key={status}
            {...STATUS_STYLES[status]}
            title={t(`ramadan.statuses.${status}`)}
            subtitle={t(`ramadan.statusHints.${status}`)}
            isSelected={status === currentStatus}
            onSelect={() => selectStatus(status)}
          />
        ))}
      </View>
      {currentStatus && (
        <Button
          variant="text"
          label={t('ramadan.status.clear')}
          onPress={() => selectStatus(undefined)}
        />
      )}
    </Sheet>
  );
}
