import type { ReactElement } from 'react';

import {
  findSightingShift,
  type RamadanPeriod,
  type RamadanRecords,
} from '../../../core/ramadan/ramadanPeriod';
import { MAX_HIJRI_ADJUST_DAYS } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { alignHijriDate } from '../../../domain/ramadan/saveMoonSighting';
import { Notice } from '../../components/Notice';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

interface SightingShiftNoticeProps {
  today: IsoDate;
  period: RamadanPeriod;
  records: RamadanRecords;
}

/** Offers the `hijriAdjust` with which every Hijri date agrees with the user's sighting. */
export function SightingShiftNotice(props: SightingShiftNoticeProps): ReactElement | null {
  const { today, period, records } = props;
  const { t } = useFormatters();
  const alignDate = useDomainAction(alignHijriDate);
  const shift = findSightingShift(today, records);
  const hijriAdjust = records.hijriAdjust + shift;
  if (shift === 0 || Math.abs(hijriAdjust) > MAX_HIJRI_ADJUST_DAYS) return null;
  return (
    <Notice
      message={t('ramadan.sighting.differs')}
      action={{
        label: t('ramadan.sighting.align'),
        onPress: () => alignDate(hijriAdjust, period.start),
      }}
    />
  );
}
