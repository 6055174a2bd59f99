import type { ReactElement } from 'react';

import type { HabitRecords } from '../../../core/habits/calculateWeeklyProportions';
import { getEntryValue } from '../../../core/habits/habitEntrySchema';
import { isHabitActive } from '../../../core/habits/habitSchedule';
import type { Habit } from '../../../core/habits/habitSchema';
import { findPausePeriod } from '../../../core/pause/findPausePeriod';
import type { IsoDate } from '../../../core/time/isoDate';
import { ListCard } from '../../components/Card';
import { Footnote, Section } from '../../components/Section';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { HabitRow } from './HabitRow';
import { InactiveHabitList } from './InactiveHabitList';

interface DayHabitsProps {
  records: HabitRecords;
  date: IsoDate;
  onEdit: (habit: Habit) => void;
}

export function DayHabits({ records, date, onEdit }: DayHabitsProps): ReactElement {
  const { t } = useFormatters();
  const isReadOnly = date > useToday();
  const { habits, pausePeriods } = records;
  // An archived habit is active on the dates before it was archived, which its weekly bar counts.
  const activeHabits = habits.filter((habit) => isHabitActive(habit, date, pausePeriods));
  const inactiveHabits = habits.filter((habit) => !habit.archived && !activeHabits.includes(habit));
  const isPaused = findPausePeriod(pausePeriods, date, 'pausesHabits') !== undefined;
  return (
    <>
      {activeHabits.length > 0 && (
        <>
          <ListCard>
            {activeHabits.map((habit) => (
              <HabitRow
                key={habit.id}
                {...{ habit, date, isReadOnly, onEdit }}
                value={getEntryValue(records.entries, { habitId: habit.id, date })}
              />
            ))}
          </ListCard>
          {isReadOnly && <Footnote>{t('habits.futureDay')}</Footnote>}
        </>
      )}
      {inactiveHabits.length > 0 && (
        <Section label={t(isPaused ? 'habits.paused' : 'habits.inactive')}>
          <InactiveHabitList habits={inactiveHabits} onEdit={onEdit} />
        </Section>
      )}
    </>
  );
}
