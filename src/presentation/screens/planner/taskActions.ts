import { createContext, use } from 'react';

import type { PlannedTask } from '../../../core/planner/buildPlannerDay';
import type { PlannerSlot } from '../../../core/planner/intervals';
import type { IsoDate } from '../../../core/time/isoDate';
import type { MoveTarget } from '../../../domain/planner/moveTask';

export const MENU_ACTION_ICONS = {
  edit: 'pen',
  moveUp: 'arrow-up',
  moveDown: 'arrow-down',
  moveToInterval: 'up-down',
  moveToDate: 'calendar-day',
  copyToDate: 'copy',
  delete: 'trash-can',
};

export type MenuAction = keyof typeof MENU_ACTION_ICONS;

/** A task as one list shows it. */
export interface TaskItem extends PlannedTask {
  /** The planner day that lists the task. It differs from `plannerDate` under "Before Fajr". */
  listDate: IsoDate;
  /** The adjacent positions among the interval's untimed tasks, where they exist. */
  previousIndex?: number;
  nextIndex?: number;
}

export interface TaskActions {
  openNewTask(slot: PlannerSlot): void;
  runTaskAction(action: MenuAction | 'toggleDone' | 'openMenu', item: TaskItem): void;
  moveTask(plannedTask: PlannedTask, target: MoveTarget): void;
}

export const TaskActionsContext = createContext<TaskActions | null>(null);

export function useTaskActions(): TaskActions {
  const actions = use(TaskActionsContext);
  if (!actions) throw new Error('useTaskActions requires a TaskActionsProvider');
  return actions;
}

export function listMenuActions({ previousIndex, nextIndex }: TaskItem): MenuAction[] {
  return (Object.keys(MENU_ACTION_ICONS) as MenuAction[]).filter(
    (action) =>
      (action !== 'moveUp' || previousIndex !== undefined) &&
      (action !== 'moveDown' || nextIndex !== undefined),
  );
}

/** `tasks` are one section's, with the timed ones first. */
export function listTaskItems(tasks: PlannedTask[], listDate: IsoDate): TaskItem[] {
  const timedCount = tasks.filter(({ startMs }) => startMs !== undefined).length;
  return tasks.map((plannedTask, index) => {
    const untimedIndex = index - timedCount;
    return {
      ...plannedTask,
      listDate,
      previousIndex: untimedIndex > 0 ? untimedIndex - 1 : undefined,
      nextIndex: untimedIndex >= 0 && index < tasks.length - 1 ? untimedIndex + 1 : undefined,
    };
  });
}

/** A change to an occurrence of a past day never extends to the following ones. */
export function isSeriesEditable({ task, weekdays }: PlannedTask, currentDate: IsoDate): boolean {
  return weekdays !== undefined && task.date >= currentDate;
}
