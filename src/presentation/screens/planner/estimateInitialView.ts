import type { PlannedTask, PlannerDay } from '../../../core/planner/buildPlannerDay';
import type { Interval } from '../../../core/planner/taskSchema';

/** The usual height of an interval's header or of a task card, with its gap. */
const ROW_HEIGHT = 60;
/** The part of the window that the header, the week selector and the tab bar cover. */
const FIXED_CONTENT_HEIGHT = 240;
/** Up to this many rows above the target render at once, so that one scroll is enough. */
const MAX_PRECEDING_ROW_COUNT = 14;

interface Row {
  /** Null under "Before Fajr". */
  interval: Interval | null;
  /** Undefined for a header, and for the button of an empty interval. */
  plannedTask?: PlannedTask;
}

interface InitialView {
  /** Undefined if the day opens at its top. */
  scrollTarget: Interval | undefined;
  /** The tasks of the first paint. */
  tasks: PlannedTask[];
  /** The intervals after this count start below the screen's edge. */
  intervalCount: number;
}

function listRows(interval: Row['interval'], tasks: PlannedTask[]): Row[] {
  if (tasks.length === 0) return interval ? [{ interval }, { interval }] : [];
  return [{ interval }, ...tasks.map((plannedTask) => ({ interval, plannedTask }))];
}

/** Estimates what is on screen when `day` opens, without waiting for a layout. */
export function estimateInitialView(
  day: PlannerDay,
  currentInterval: Interval | undefined,
  { height, fontScale }: { height: number; fontScale: number },
): InitialView {
  const rows = [
    ...listRows(null, day.beforeFajrTasks),
    ...day.intervals.flatMap(({ interval, tasks }) => listRows(interval, tasks)),
  ];
  const visibleRowCount = Math.max(1, Math.round((height - FIXED_CONTENT_HEIGHT) / ROW_HEIGHT));
  const currentIndex = rows.findIndex(({ interval }) => interval === currentInterval);
  const isScrolled = currentIndex * fontScale > visibleRowCount / 2;
  const topIndex = isScrolled ? currentIndex : 0;
  const leadingRows = rows.slice(0, topIndex + visibleRowCount);
  return {
    scrollTarget: isScrolled ? currentInterval : undefined,
    tasks: leadingRows
      .slice(topIndex > MAX_PRECEDING_ROW_COUNT ? topIndex : 0)
      .flatMap(({ plannedTask }) => plannedTask ?? []),
    intervalCount: new Set(leadingRows.flatMap(({ interval }) => interval ?? [])).size,
  };
}
