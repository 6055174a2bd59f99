import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';

import type { Habit, HabitFields } from '../../../core/habits/habitSchema';
import { getWeekRange, type IsoDate } from '../../../core/time/isoDate';
import { habitCollection } from '../../../data/collections/habits';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { WeekSelector } from '../../components/WeekSelector';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalePreferences } from '../../hooks/useLocalePreferences';
import { useRecords } from '../../hooks/useRecords';
import { ArchivedHabits } from './ArchivedHabits';
import { CorruptDataNotice } from './CorruptDataNotice';
import { DayHabits } from './DayHabits';
import { HabitPauseNotice } from './HabitPauseNotice';
import { HabitSheet } from './HabitSheet';
import { BLANK_HABIT, HabitTemplates } from './HabitTemplates';
import { PauseButton } from './PauseButton';
import { useHabitRecords } from './useHabitRecords';
import { WeekReadBoundary } from './WeekReadBoundary';
import { WeekSummary } from './WeekSummary';

interface DayContentProps {
  date: IsoDate;
  isEmpty: boolean;
  onEdit: (draft: Habit | HabitFields) => void;
}

/** Reads the entries itself, so that a check-in does not render the header and week selector. */
function DayContent({ date, isEmpty, onEdit }: DayContentProps): ReactElement {
  const today = useToday();
  const week = getWeekRange(date, useLocalePreferences().firstWeekday);
  const records = useHabitRecords(week);
  // The summary renders after the rows have painted, on opening and after each check-in.
  const summary = useDeferredValue<ReactNode>(
    records && (
      <>
        {week.start <= today && <WeekSummary records={records} week={week} />}
        <ArchivedHabits habits={records.habits} onEdit={onEdit} />
      </>
    ),
    null,
  );
  if (!records) return <LoadingState />;
  return (
    <WeekReadBoundary week={week}>
      {isEmpty ? (
        <HabitTemplates onSelect={onEdit} />
      ) : (
        <DayHabits records={records} date={date} onEdit={onEdit} />
      )}
      {summary}
    </WeekReadBoundary>
  );
}

export function HabitsScreen(): ReactElement {
  const { t } = useFormatters();
  const today = useToday();
  // Undefined follows `today` across midnight.
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const [draft, setDraft] = useState<Habit | HabitFields>();
  const isEmpty = useRecords(habitCollection)?.every(({ archived }) => archived) ?? false;
  const date = isEmpty ? today : (selectedDate ?? today);

  const actions = (
    <>
      <PauseButton />
      <IconButton
        icon="plus"
        variant="primary"
        label={t('habits.add')}
        onPress={() => setDraft(BLANK_HABIT)}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.Habits')} actions={actions} />}>
      {!isEmpty && (
        <WeekSelector
          selectedDate={date}
          onSelect={(nextDate) => setSelectedDate(nextDate === today ? undefined : nextDate)}
        />
      )}
      <CorruptDataNotice />
      <HabitPauseNotice date={date} />
      <DayContent date={date} isEmpty={isEmpty} onEdit={setDraft} />
      {draft && <HabitSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
