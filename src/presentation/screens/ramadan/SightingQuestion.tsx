import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getBoundaryDate,
  type RamadanPeriod,
  type SightingEvening,
} from '../../../core/ramadan/ramadanPeriod';
import { addDays } from '../../../core/time/isoDate';
import { saveMoonSighting } from '../../../domain/ramadan/saveMoonSighting';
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
          {t(`ramadan.sighting.${evening.boundary}.unanswered`, {
            date: formatDate(getBoundaryDate(period, evening), 'medium'),
          })}
        </Footnote>
      )}
    </View>
  );
}
