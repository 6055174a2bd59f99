import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  addDays,
  getDateParts,
  getWeekRange,
  isDateInRange,
  isoDateSchema,
  SUPPORTED_DATE_RANGE,
  type IsoDate,
} from '../../../core/time/isoDate';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';
import { CorruptDataNotice } from './CorruptDataNotice';
import { formatWeekRange } from './formatWeek';
import type { HabitsRouteParams } from './routeParams';
import { WeekSections } from './WeekSections';

export function WeeklyReflectionScreen(): ReactElement {
  const formatters = useFormatters();
  const { t } = formatters;
  const today = useToday();
  // A new week that begins while the page is open must not replace the one being reflected on.
  const [openingDate] = useState(today);
  const { firstWeekday } = useLocalePreferences();
  const { params } = useRoute<RouteProp<HabitsRouteParams, 'WeeklyReflection'>>();
  const navigation = useNavigation<NavigationProp<HabitsRouteParams, 'WeeklyReflection'>>();
  const browsableRange = { start: SUPPORTED_DATE_RANGE.start, end: today };
  const linkedDate = isoDateSchema.safeParse(params?.date).data;
  const date = linkedDate && isDateInRange(linkedDate, browsableRange) ? linkedDate : openingDate;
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
          title={formatWeekRange(formatters, week)}
          subtitle={
            isDateInRange(today, week)
              ? t('habits.week.current')
              : String(getDateParts(week.end).year)
          }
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
      <CorruptDataNotice />
      <WeekSections week={week} />
    </Screen>
  );
}
