import { useState, type ReactElement } from 'react';

import type { Habit, HabitFields } from '../../../core/habits/habitSchema';
import { getWeekRange, type IsoDate } from '../../../core/time/isoDate';
import { habitCollection } from '../../../data/collections/habits';
import { Deferred } from '../../components/Deferred';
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
import { DayHabits } from './DayHabits';
import { HabitPauseNotice, PauseButton } from './HabitPause';
import { HabitSheet } from './HabitSheet';
import { BLANK_HABIT, HabitTemplates } from './HabitTemplates';
import { StorageNotices } from './StorageNotices';
import { useHabitRecords } from './useHabitRecords';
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
  if (!records) return <LoadingState />;
  return (
    <>
      {isEmpty ? (
        <HabitTemplates onSelect={onEdit} />
      ) : (
        <DayHabits records={records} date={date} onEdit={onEdit} />
      )}
      <Deferred>
        {week.start <= today && <WeekSummary records={records} week={week} />}
        <ArchivedHabits habits={records.habits} onEdit={onEdit} />
      </Deferred>
    </>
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
      <StorageNotices />
      <HabitPauseNotice date={date} />
      <DayContent date={date} isEmpty={isEmpty} onEdit={setDraft} />
      {draft && <HabitSheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
