import { shallowEqual } from 'react-redux';

import type { PlannedTask } from '../../../core/planner/buildPlannerDay';

/** Planned tasks and derived occurrences are rebuilt on every change, so memos compare values. */
export function arePlannedTasksEqual(first: PlannedTask, second: PlannedTask | undefined): boolean {
  return (
    shallowEqual(first.task, second?.task) &&
    shallowEqual({ ...first, task: null }, { ...second, task: null })
  );
}
