import type { Task } from '../src/core/planner/taskSchema';
import { taskCollection } from '../src/data/collections/planner';
import { updateWidgets } from '../src/domain/widgets/updateWidgets';
import { createTestServices, type TestOptions } from './createTestServices';

export interface WidgetTestOptions extends TestOptions {
  tasks?: Task[];
}

/** Returns the timeline that `updateWidgets` hands to the platform. */
export async function loadWidgetTimeline({ tasks = [], ...options }: WidgetTestOptions = {}) {
  const services = createTestServices({
    seed: (writer) => writer.addRecords(taskCollection, tasks),
    ...options,
  });
  await updateWidgets(services);
  return services.widgetUpdater.timeline!;
}
