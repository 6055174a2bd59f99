import {
  buildPlannerDay,
  getPlannerDayRange,
  type PlannerDay,
} from '../../core/planner/buildPlannerDay';
import type { LocatedSettings } from '../../core/settings/settingsSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../data/collections/planner';
import { loadRecords } from '../../data/storage/records';
import type { Services } from '../services/Services';

/** Loads the tasks of the planner day `date`, recurring ones included, grouped by interval. */
export async function loadPlannerDay(
  { repository }: Pick<Services, 'repository'>,
  date: IsoDate,
  settings: LocatedSettings,
): Promise<PlannerDay> {
  const [storedTasks, recurringTasks] = await Promise.all([
    loadRecords(repository, taskCollection, getPlannerDayRange(date)),
    loadRecords(repository, recurringTaskCollection),
  ]);
  return buildPlannerDay(date, storedTasks, recurringTasks, settings);
}
