import type { WidgetTask } from './WidgetViewModel';

export interface TaskRows {
  visibleTasks: WidgetTask[];
  /** Empty if every task fits. */
  overflowLabel: string;
}

/** Fits `tasks` into `rowCount` rows. If some are left out, the last row counts them. */
export function listTaskRows(tasks: WidgetTask[], rowCount: number): TaskRows {
  const overflowLabel = tasks[rowCount - 1]?.overflowLabel ?? '';
  return { visibleTasks: tasks.slice(0, overflowLabel ? rowCount - 1 : rowCount), overflowLabel };
}
