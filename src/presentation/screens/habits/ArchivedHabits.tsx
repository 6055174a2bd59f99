import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import { InactiveHabitList, type HabitListProps } from './InactiveHabitList';

export function ArchivedHabits({ habits, onEdit }: HabitListProps): ReactElement | null {
  const { t } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const archivedHabits = habits.filter(({ archived }) => archived);
  if (archivedHabits.length === 0) return null;
  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'habits.hideArchived' : 'habits.showArchived', {
          total: archivedHabits.length,
        })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <InactiveHabitList habits={archivedHabits} onEdit={onEdit} />}
    </>
  );
}
