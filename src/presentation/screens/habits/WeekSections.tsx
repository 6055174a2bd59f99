import type { ReactElement } from 'react';

import type { DateRange } from '../../../core/time/isoDate';
import { taskCollection } from '../../../data/collections/planner';
import { intentionCollection, prayerLogCollection } from '../../../data/collections/today';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useTasksInRange } from '../planner/useTasksInRange';
import { IntentionList } from './IntentionList';
import { MarkedPrayerCounts } from './MarkedPrayerCounts';
import { PlannedTimeList } from './PlannedTimeList';
import { ReflectionCard } from './ReflectionCard';
import { useHabitRecords } from './useHabitRecords';
import { useReflectionText } from './useReflectionText';
import { WeeklyBars } from './WeeklyBars';
import { WeekReadBoundary } from './WeekReadBoundary';

/** Reads its own records, so that the first paint does not wait for them. */
function LowerSections({ week }: { week: DateRange }): ReactElement {
  const { t } = useFormatters();
  const tasks = useTasksInRange(week);
  const prayerLogs = useRecords(prayerLogCollection, week);
  const text = useReflectionText(week.start);
  if (!tasks || !prayerLogs || text === undefined) return <LoadingState />;
  return (
    <>
      <Section label={t('habits.reflection.plannedTime')}>
        <Card>
          <PlannedTimeList tasks={tasks} />
        </Card>
      </Section>
      <Section label={t('habits.reflection.prayers')}>
        <Card>
          <MarkedPrayerCounts prayerLogs={prayerLogs} />
        </Card>
      </Section>
      <ReflectionCard week={week} text={text} />
    </>
  );
}

export function WeekSections({ week }: { week: DateRange }): ReactElement {
  const { t } = useFormatters();
  const records = useHabitRecords(week);
  const intentions = useRecords(intentionCollection, week);
  if (!records || !intentions) return <LoadingState />;
  return (
    <WeekReadBoundary
      week={week}
      otherCollections={[intentionCollection, taskCollection, prayerLogCollection]}
    >
      <Section label={t('common.tabs.Habits')}>
        <Card>
          <WeeklyBars records={records} week={week} />
        </Card>
      </Section>
      <Section label={t('habits.reflection.intentions')}>
        <Card>
          <IntentionList intentions={intentions} />
        </Card>
      </Section>
      <Deferred>
        <LowerSections week={week} />
      </Deferred>
    </WeekReadBoundary>
  );
}
