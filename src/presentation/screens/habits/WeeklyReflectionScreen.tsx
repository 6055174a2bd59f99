import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  addDays,
  getWeekRange,
  isDateInRange,
  isoDateSchema,
  SUPPORTED_DATE_RANGE,
  type DateRange,
  type IsoDate,
} from '../../../core/time/isoDate';
import { intentionCollection, prayerLogCollection } from '../../../data/collections/today';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';
import { useRecords } from '../../hooks/useRecords';
import { useTasksInRange } from '../planner/useTasksInRange';
import { formatWeek } from './formatWeek';
import { ReflectionCard } from './ReflectionCard';
import type { HabitsRouteParams } from './routeParams';
import { StorageNotices } from './StorageNotices';
import { useHabitRecords } from './useHabitRecords';
import { useReflectionText } from './useReflectionText';
import { IntentionList, MarkedPrayerCounts, PlannedTimeList } from './WeekDetails';
import { WeeklyBars } from './WeeklyBars';

function WeekSections({ week }: { week: DateRange }): ReactElement {
  const { t } = useFormatters();
  const records = useHabitRecords(week);
  const intentions = useRecords(intentionCollection, week);
  const tasks = useTasksInRange(week);
  const prayerLogs = useRecords(prayerLogCollection, week);
  const text = useReflectionText(week.start);
  if (!records || !intentions || !tasks || !prayerLogs || text === undefined) {
    return <LoadingState />;
  }
  return (
    <>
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

export function WeeklyReflectionScreen(): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const { params } = useRoute<RouteProp<HabitsRouteParams, 'WeeklyReflection'>>();
  const navigation = useNavigation<NavigationProp<HabitsRouteParams, 'WeeklyReflection'>>();
  const browsableRange = { start: SUPPORTED_DATE_RANGE.start, end: today };
  const linkedDate = isoDateSchema.safeParse(params?.date).data;
  const date = linkedDate && isDateInRange(linkedDate, browsableRange) ? linkedDate : today;
  const week = getWeekRange(date, firstWeekday);

  function createWeekHandler(adjacentDate: IsoDate): (() => void) | undefined {
    if (!isDateInRange(adjacentDate, browsableRange)) return undefined;
    return () => navigation.setParams({ date: adjacentDate });
  }

  const header = (
    <>
      <ScreenHeader title={t('habits.reflection.title')} />
      <View className="px-4 pb-1">
        <PeriodNavigator
          title={formatWeek(formatters, week)}
          subtitle={isDateInRange(today, week) ? t('habits.week.current') : undefined}
          previousLabel={t('common.previousWeek')}
          nextLabel={t('common.nextWeek')}
          onPrevious={createWeekHandler(addDays(week.start, -1))}
          onNext={createWeekHandler(addDays(week.end, 1))}
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      <StorageNotices />
      <WeekSections week={week} />
    </Screen>
  );
}
