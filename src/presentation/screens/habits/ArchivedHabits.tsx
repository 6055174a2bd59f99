import { useState, type ReactElement } from 'react';

import { ExpandButton } from '../../components/ExpandButton';
import { useFormatters } from '../../hooks/useFormatters';
import { InactiveHabitList, type HabitListProps } from './InactiveHabitList';

export function ArchivedHabits({ habits, onEdit }: HabitListProps): ReactElement | null {
  const { t } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const archivedHabits = habits.filter(({ archived }) => archived);
  const total = archivedHabits.length;
  if (total === 0) return null;
  return (
    <>
      <ExpandButton
        isExpanded={isExpanded}
        expandLabel={t('habits.showArchived', { total })}
        collapseLabel={t('habits.hideArchived', { total })}
        onChange={setIsExpanded}
      />
      {isExpanded && <InactiveHabitList habits={archivedHabits} onEdit={onEdit} />}
    </>
  );
}
