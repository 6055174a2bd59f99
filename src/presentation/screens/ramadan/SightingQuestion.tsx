import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  findSightingShift,
  getBoundaryDate,
  type RamadanPeriod,
  type RamadanRecords,
  type SightingEvening,
} from '../../../core/ramadan/ramadanPeriod';
import { MAX_HIJRI_ADJUST_DAYS } from '../../../core/settings/settingsSchema';
import { addDays, type IsoDate } from '../../../core/time/isoDate';
import { alignHijriDate, saveMoonSighting } from '../../../domain/ramadan/saveMoonSighting';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { Footnote } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';

/** `dayOffset` is the distance from the evening to the first day of the next month. */
const ANSWERS = [
  { key: 'ended', hasMonthEnded: true, dayOffset: 1 },
  { key: 'continues', hasMonthEnded: false, dayOffset: 2 },
] as const;

interface SightingQuestionProps {
  evening: SightingEvening;
  period: RamadanPeriod;
}

export function SightingQuestion({ evening, period }: SightingQuestionProps): ReactElement {
  const { t, formatDate } = useFormatters();
  const saveSighting = useDomainAction(saveMoonSighting);
  const question = t(`ramadan.sighting.${evening.boundary}.question`);
  return (
    <View className="gap-2">
      <Text variant="rowTitle">{question}</Text>
      <View role="radiogroup" aria-label={question} className="gap-2">
        {ANSWERS.map(({ key, hasMonthEnded, dayOffset }) => (
          <OptionCard
            key={key}
            title={t(`ramadan.sighting.${evening.boundary}.${key}`, {
              date: formatDate(addDays(evening.date, dayOffset), 'medium'),
            })}
            isSelected={evening.hasMonthEnded === hasMonthEnded}
            onSelect={() => saveSighting(evening.date, hasMonthEnded)}
          />
        ))}
      </View>
      {evening.hasMonthEnded === undefined && (
        <Footnote>
          {t('ramadan.sighting.unanswered', {
            date: formatDate(getBoundaryDate(period, evening), 'medium'),
          })}
        </Footnote>
      )}
    </View>
  );
}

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
