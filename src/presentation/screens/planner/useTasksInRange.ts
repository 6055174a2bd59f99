import { useMemo } from 'react';

import { listTasksInRange } from '../../../core/planner/occurrences';
import type { Task } from '../../../core/planner/taskSchema';
import type { DateRange } from '../../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../../data/collections/planner';
import { useRecords } from '../../hooks/useRecords';

/** Returns the stored tasks and derived occurrences dated in `range`, or undefined while loading. */
export function useTasksInRange({ start, end }: DateRange): Task[] | undefined {
  const storedTasks = useRecords(taskCollection, { start, end });
  const recurringTasks = useRecords(recurringTaskCollection);
  return useMemo(
    () =>
      storedTasks &&
      recurringTasks &&
      listTasksInRange(storedTasks, recurringTasks, { start, end }),
    [storedTasks, recurringTasks, start, end],
  );
}
