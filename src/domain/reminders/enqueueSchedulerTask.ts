import type { Scheduler } from '../services/Scheduler';
import type { Services } from '../services/Services';

const lastTasks = new WeakMap<Scheduler, Promise<void>>();

/** Runs `task` after every earlier one has settled, so that no two modify the triggers at once. */
export function enqueueSchedulerTask(
  { scheduler, reminderStore }: Services,
  task: () => Promise<void>,
): Promise<void> {
  const result = (lastTasks.get(scheduler) ?? Promise.resolve()).then(task, task).finally(() => {
    reminderStore.setState({ scheduleRevision: reminderStore.getState().scheduleRevision + 1 });
  });
  lastTasks.set(scheduler, result);
  return result;
}
