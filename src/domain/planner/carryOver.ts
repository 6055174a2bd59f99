import type { Task } from '../../core/planner/taskSchema';
import type { IsoDate } from '../../core/time/isoDate';
import { plannerStateDocument } from '../../data/collections/planner';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { applyWrites, type AppliedChange } from './applyWrites';
import { listReplacementWrites } from './taskWrites';

/** Records that the offer of the planner day `date` was answered, so that it is not repeated. */
export function dismissCarryOver({ repository }: Services, date: IsoDate): Promise<void> {
  return updateDocument(repository, plannerStateDocument, { carryOverAnsweredDate: date });
}

export async function carryOverTasks(
  services: Services,
  tasks: Task[],
  date: IsoDate,
): Promise<AppliedChange> {
  const change = await applyWrites(
    services.repository,
    tasks.flatMap((task) => listReplacementWrites(services, task, { ...task, date })),
  );
  await dismissCarryOver(services, date);
  return change;
}
