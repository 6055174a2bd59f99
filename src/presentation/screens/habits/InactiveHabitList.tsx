import type { ReactElement } from 'react';

import type { Habit } from '../../../core/habits/habitSchema';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { HABIT_GLYPHS } from './habitGlyphs';
import { useFormatSchedule } from './useFormatSchedule';

export interface HabitListProps {
  habits: readonly Habit[];
  onEdit: (habit: Habit) => void;
}

/** Rows without a check-in control. */
export function InactiveHabitList({ habits, onEdit }: HabitListProps): ReactElement {
  const formatSchedule = useFormatSchedule();
  return (
    <ListCard>
      {habits.map((habit) => (
        <ListRow
          key={habit.id}
          isUserText
          icon={HABIT_GLYPHS[habit.icon]}
          tone="neutral"
          title={habit.name}
          subtitle={formatSchedule(habit)}
          onPress={() => onEdit(habit)}
        />
      ))}
    </ListCard>
  );
}
