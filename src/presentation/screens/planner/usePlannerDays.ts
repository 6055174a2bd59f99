import { useMemo } from 'react';

import {
  buildPlannerDay,
  getPlannerDayRange,
  type PlannerDay,
} from '../../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import { listDates, type DateRange } from '../../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../../data/collections/planner';
import { useRecords } from '../../hooks/useRecords';

/** Returns the planner days from `start` to `end`, or undefined while their tasks load. */
export function usePlannerDays(
  { start, end }: DateRange,
  settings: LocatedSettings,
): PlannerDay[] | undefined {
  const storedTasks = useRecords(taskCollection, {
    start: getPlannerDayRange(start).start,
    end: getPlannerDayRange(end).end,
  });
  const recurringTasks = useRecords(recurringTaskCollection);
  return useMemo(
    () =>
      storedTasks &&
      recurringTasks &&
      listDates({ start, end }).map((date) =>
        buildPlannerDay(date, storedTasks, recurringTasks, settings),
      ),
    [start, end, storedTasks, recurringTasks, settings],
  );
}
