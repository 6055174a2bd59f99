import type { TaskDetails, TaskStart } from '../../../core/planner/taskSchema';
import { WEEKDAYS } from '../../../core/time/isoDate';
import type { Formatters } from '../../../domain/i18n/createFormatters';
import { joinDetails } from './joinDetails';

function formatStart(
  { t, formatClockTime, formatDuration, formatTimeName }: Formatters,
  { startTime, relativeStart }: TaskStart,
): string | undefined {
  if (!relativeStart) return startTime && formatClockTime(startTime);
  const { timeName, offsetMin } = relativeStart;
  const name = formatTimeName(timeName);
  if (offsetMin === 0) return t('planner.task.startAt', { name });
  const duration = formatDuration(Math.abs(offsetMin));
  return t(`planner.task.start.${offsetMin < 0 ? 'BEFORE' : 'AFTER'}`, { name, duration });
}

function formatWeekdays({ t, formatWeekday }: Formatters, weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) return t('planner.form.repeatTypes.DAILY');
  return weekdays
    .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
    .join(t('common.listSeparator'));
}

/** Returns a task's start, duration, and either its `weekdays` or its category. */
export function formatTaskSummary(
  formatters: Formatters,
  task: TaskDetails,
  weekdays: number[] | undefined,
): string {
  return joinDetails([
    formatStart(formatters, task),
    task.durationMin && formatters.formatDuration(task.durationMin),
    weekdays
      ? formatWeekdays(formatters, weekdays)
      : formatters.t(`planner.categories.${task.category}`),
  ]);
}
