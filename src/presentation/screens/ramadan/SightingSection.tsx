import type { ReactElement } from 'react';

import { getBoundaryDate, type RamadanPeriod } from '../../../core/ramadan/ramadanPeriod';
import { saveMoonSighting } from '../../../domain/ramadan/saveMoonSighting';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useToday } from '../../hooks/useClockValue';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { HijriAdjustNote } from '../calendar/HijriAdjustNote';
import { SightingQuestion } from './SightingQuestion';

/** The first fast and Eid. Each can be corrected from the day of its sighting evening. */
export function SightingSection({ period }: { period: RamadanPeriod }): ReactElement {
  const { t, formatDate } = useFormatters();
  const today = useToday();
  const saveSighting = useDomainAction(saveMoonSighting);
  return (
    <Section label={t('ramadan.sighting.title')}>
      <ListCard>
        {[period.startEvening, period.endEvening].map((evening) => {
          const content = {
            title: t(`ramadan.sighting.${evening.boundary}.row`),
            subtitle: formatDate(getBoundaryDate(period, evening), 'full'),
          };
          if (evening.date > today) return <ListRow key={evening.boundary} {...content} />;
          return (
            <SheetRow
              key={evening.boundary}
              {...content}
              renderSheet={(onClose) => (
                <Sheet
                  title={t('ramadan.sighting.title')}
                  subtitle={t('calendar.evening', { dates: formatDate(evening.date, 'full') })}
                  onClose={onClose}
                >
                  <SightingQuestion evening={evening} period={period} />
                  {evening.hasMonthEnded !== undefined && (
                    <Button
                      variant="text"
                      label={t('ramadan.sighting.clear')}
                      onPress={() => saveSighting(evening.date, undefined)}
                    />
                  )}
                </Sheet>
              )}
            />
          );
        })}
      </ListCard>
      <HijriAdjustNote />
    </Section>
  );
}
