import { TASK_CATEGORIES, type Task, type TaskCategory } from '../planner/taskSchema';

interface PlannedTime {
  category: TaskCategory;
  taskCount: number;
  totalMinutes: number;
}

/** Omits categories without tasks. A task without `durationMin` adds to `taskCount` only. */
export function sumPlannedTime(
  tasks: readonly Pick<Task, 'category' | 'durationMin'>[],
): PlannedTime[] {
  return TASK_CATEGORIES.map((category) => {
    const categoryTasks = tasks.filter((task) => task.category === category);
    return {
      category,
      taskCount: categoryTasks.length,
      totalMinutes: categoryTasks.reduce((sum, { durationMin = 0 }) => sum + durationMin, 0),
    };
  }).filter(({ taskCount }) => taskCount > 0);
}
