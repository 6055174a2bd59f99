import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  addHijriMonths,
  findHijriMonth,
  FIRST_HIJRI_YEAR,
  getHijriMonthRange,
  getHijriYearRange,
  LAST_HIJRI_YEAR,
  MONTHS_PER_YEAR,
  type HijriMonth,
} from '../../../core/hijri/hijriMonth';
import { isDateInRange, type IsoDate } from '../../../core/time/isoDate';
import { Button } from '../../components/Button';
import { DateTimeDialog } from '../../components/DateTimeDialog';
import { IconButton } from '../../components/IconButton';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { CALENDAR_VIEWS, CalendarContent, type CalendarView } from './CalendarContent';
import { DaySheet } from './DaySheet';
import { formatDateRange } from './formatCalendarText';

export function CalendarScreen(): ReactElement {
  const formatters = useFormatters();
  const { t, formatHijriMonth } = formatters;
  const { hijriAdjust } = useSettings();
  const today = useToday();
  const [view, setView] = useState<CalendarView>('month');
  // While undefined, the screen follows the current month.
  const [selectedMonth, setSelectedMonth] = useState<HijriMonth>();
  const [openDate, setOpenDate] = useState<IsoDate>();
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  const hijriMonth = selectedMonth ?? findHijriMonth(today, hijriAdjust);
  const { year, month } = hijriMonth;
  const isYearView = view === 'events';
  const range = isYearView
    ? getHijriYearRange(year, hijriAdjust)
    : getHijriMonthRange(hijriMonth, hijriAdjust);
  const containsToday = isDateInRange(today, range);

  function createStepHandler(direction: 1 | -1): (() => void) | undefined {
    const target = addHijriMonths(hijriMonth, direction * (isYearView ? MONTHS_PER_YEAR : 1));
    return target && (() => setSelectedMonth(target));
  }

  function showDate(date: IsoDate): void {
    setSelectedMonth(findHijriMonth(date, hijriAdjust));
    setOpenDate(date);
  }

  const actions = (
    <>
      {!containsToday && (
        <Button
          variant="text"
          label={t('common.today')}
          accessibilityLabel={t('calendar.goToToday')}
          onPress={() => setSelectedMonth(undefined)}
        />
      )}
      <IconButton
        icon="magnifying-glass"
        label={t('calendar.goToDate')}
        onPress={() => setIsChoosingDate(true)}
      />
    </>
  );
  const header = (
    <>
      <ScreenHeader title={t('calendar.title')} actions={actions} />
      <View className="gap-2 px-4 pb-2">
        <SegmentedControl
          label={t('calendar.views.label')}
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <PeriodNavigator
          title={
            isYearView ? t('calendar.hijriYear', { year }) : `${formatHijriMonth(month)} ${year}`
          }
          subtitle={formatDateRange(formatters, range)}
          previousLabel={t(isYearView ? 'calendar.previousYear' : 'calendar.previousMonth')}
          nextLabel={t(isYearView ? 'calendar.nextYear' : 'calendar.nextMonth')}
          onPrevious={createStepHandler(-1)}
          onNext={createStepHandler(1)}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} isScrollable={view !== 'timetable'}>
      <CalendarContent {...{ view, year, month }} onSelectDate={setOpenDate} />
      {openDate && <DaySheet date={openDate} onClose={() => setOpenDate(undefined)} />}
      {isChoosingDate && (
        <DateTimeDialog
          mode="date"
          title={t('calendar.goToDate')}
          initialValue={containsToday ? today : range.start}
          minimumDate={getHijriYearRange(FIRST_HIJRI_YEAR, hijriAdjust).start}
          maximumDate={getHijriYearRange(LAST_HIJRI_YEAR, hijriAdjust).end}
          onSelect={showDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Screen>
  );
}
