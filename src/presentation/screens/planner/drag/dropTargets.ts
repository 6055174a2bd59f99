import type { PlannedTask, PlannerDay } from '../../../../core/planner/buildPlannerDay';
import { isSameSlot } from '../../../../core/planner/intervals';
import type { MoveTarget } from '../../../../domain/planner/moveTask';

/** Half of the gap between two cards. */
const INDICATOR_OFFSET = 3;

/** A view's position in the scrolling content. */
export interface ViewFrame {
  top: number;
  width: number;
  height: number;
}

export interface DropTarget {
  /** The target applies from this content position down to the next target's. */
  minY: number;
  indicatorY: number;
  /** Null where a drop changes nothing. */
  moveTarget: MoveTarget | null;
}

/** `getFrame` takes a task's id, or an interval for its header. */
export function listDropTargets(
  day: PlannerDay,
  draggedTask: PlannedTask,
  getFrame: (key: string) => ViewFrame,
): DropTarget[] {
  const getBottomY = (key: string): number =>
    getFrame(key).top + getFrame(key).height + INDICATOR_OFFSET;
  return day.intervals.flatMap<DropTarget>(({ plannerDate, interval, tasks }) => {
    const slot = { plannerDate, interval };
    const minY = getFrame(interval).top;
    const isSource = isSameSlot(draggedTask, slot);
    if (isSource && draggedTask.startMs !== undefined) {
      return {
        minY,
        indicatorY: getFrame(draggedTask.task.id).top - INDICATOR_OFFSET,
        moveTarget: null,
      };
    }

    const lastTimedId = tasks.findLast(({ startMs }) => startMs !== undefined)?.task.id;
    const untimedIds = tasks
      .filter(({ startMs }) => startMs === undefined)
      .map(({ task }) => task.id);
    const sourceIndex = untimedIds.indexOf(draggedTask.task.id);
    const siblingIds = untimedIds.filter((id) => id !== draggedTask.task.id);
    return [undefined, ...siblingIds].map((previousId, index) => ({
      minY: previousId ? getFrame(previousId).top + getFrame(previousId).height / 2 : minY,
      indicatorY: getBottomY(previousId ?? lastTimedId ?? interval),
      moveTarget: index === sourceIndex ? null : { ...slot, index },
    }));
  });
}

/** Returns undefined above the first interval. */
export function findDropTarget(targets: DropTarget[], contentY: number): DropTarget | undefined {
  'worklet';
  return targets.filter(({ minY }) => minY <= contentY).pop();
}
