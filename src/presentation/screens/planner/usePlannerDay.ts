import { useMemo } from 'react';

import {
  buildPlannerDay,
  getPlannerDayRange,
  type PlannerDay,
} from '../../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../../core/settings/settingsSchema';
import type { IsoDate } from '../../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../../data/collections/planner';
import { useRecords } from '../../hooks/useRecords';

/** Returns the planner day `date`, or undefined while its tasks load. */
export function usePlannerDay(date: IsoDate, settings: LocatedSettings): PlannerDay | undefined {
  const storedTasks = useRecords(taskCollection, getPlannerDayRange(date));
  const recurringTasks = useRecords(recurringTaskCollection);
  return useMemo(
    () =>
      storedTasks && recurringTasks && buildPlannerDay(date, storedTasks, recurringTasks, settings),
    [date, storedTasks, recurringTasks, settings],
  );
}
