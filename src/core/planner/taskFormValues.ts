import type { ParseKeys } from 'i18next';

import type { LocatedSettings } from '../settings/settingsSchema';
import { parseWholeNumber } from '../text/parseNumber';
import { addDays, getWeekday, listDates, WEEKDAYS, type IsoDate } from '../time/isoDate';
import { INTERVAL_TIME_NAMES, isSameSlot } from './intervals';
import { taskFormSchema, type TaskFormValues } from './taskFormSchema';
import { MAX_RELATIVE_OFFSET_MINUTES } from './taskSchema';
import type { Recurrence, TaskInput, TaskStart } from './taskSchema';
import { findTaskSlot, isTimed } from './taskStart';

function getRepeatType(recurrence: Recurrence | undefined): TaskFormValues['repeatType'] {
  if (!recurrence) return 'NONE';
  return recurrence.weekdays.length === WEEKDAYS.length ? 'DAILY' : 'WEEKDAYS';
}

export function createFormValues(input: TaskInput, settings: LocatedSettings): TaskFormValues {
  const { title, category, date, startTime, relativeStart, durationMin, recurrence } = input;
  const slot = findTaskSlot(input, settings);
  const repeatType = getRepeatType(recurrence);
  const offsetMin = relativeStart?.offsetMin ?? 0;
  return {
    ...{ title, category, date, repeatType, ...slot },
    startType: (startTime && 'CLOCK') || (relativeStart && 'RELATIVE') || 'NONE',
    startTime: startTime ?? null,
    timeName: relativeStart?.timeName ?? INTERVAL_TIME_NAMES[slot.interval].start,
    offsetDirection: offsetMin < 0 ? 'BEFORE' : 'AFTER',
    offsetText: offsetMin === 0 ? '' : String(Math.abs(offsetMin)),
    durationText: durationMin === undefined ? '' : String(durationMin),
    weekdays: recurrence && repeatType === 'WEEKDAYS' ? recurrence.weekdays : [getWeekday(date)],
    endDate: recurrence?.endDate ?? null,
  };
}

function getStart(values: TaskFormValues): TaskStart {
  const { startType, startTime, timeName, offsetDirection, offsetText } = values;
  // The form previews the start while `offsetText` is still unvalidated.
  const minutes = Math.min(parseWholeNumber(offsetText) ?? 0, MAX_RELATIVE_OFFSET_MINUTES);
  const offsetMin = offsetDirection === 'BEFORE' ? 0 - minutes : minutes;
  return {
    startTime: startType === 'CLOCK' ? (startTime ?? undefined) : undefined,
    relativeStart: startType === 'RELATIVE' ? { timeName, offsetMin } : undefined,
  };
}

/** The night interval spans two calendar dates, so a start inside it determines the date. */
function getTaskDate(values: TaskFormValues, start: TaskStart, settings: LocatedSettings): IsoDate {
  const { plannerDate, interval } = values;
  if (!isTimed(start)) return plannerDate;
  if (interval !== 'ISHA_FAJR') return values.date;
  const nightDate = [plannerDate, addDays(plannerDate, 1)].find((date) =>
    isSameSlot(findTaskSlot({ ...start, date, interval }, settings), values),
  );
  return nightDate ?? values.date;
}

/** Returns the task that `values` describe, in the interval of its start. */
export function convertToTaskInput(values: TaskFormValues, settings: LocatedSettings): TaskInput {
  const { title, category, repeatType, durationText } = values;
  const start = getStart(values);
  const date = getTaskDate(values, start, settings);
  const { interval } = findTaskSlot({ ...start, date, interval: values.interval }, settings);
  const weekdays = repeatType === 'DAILY' ? WEEKDAYS : values.weekdays;
  return {
    ...{ title, category, date, interval, ...start },
    durationMin: parseWholeNumber(durationText) ?? undefined,
    recurrence:
      repeatType === 'NONE' ? undefined : { weekdays, endDate: values.endDate ?? undefined },
  };
}

/** Applies the user's `changes`, and updates the values that follow from them. */
export function applyFormChanges(
  values: TaskFormValues,
  changes: Partial<TaskFormValues>,
  settings: LocatedSettings,
): TaskFormValues {
  const nextValues = { ...values, ...changes };
  const previousDate = convertToTaskInput(values, settings).date;
  if (changes.date) {
    // A start after midnight belongs to the night of the previous planner day.
    const nightValues = { ...nextValues, plannerDate: addDays(changes.date, -1) };
    const isPreviousNight = isSameSlot(
      findTaskSlot(
        { ...getStart(values), date: changes.date, interval: values.interval },
        settings,
      ),
      nightValues,
    );
    nextValues.plannerDate = isPreviousNight ? nightValues.plannerDate : changes.date;
  }
  if (changes.interval && values.startType !== 'RELATIVE') {
    nextValues.timeName = INTERVAL_TIME_NAMES[changes.interval].start;
  }
  const { date } = convertToTaskInput(nextValues, settings);
  if (date !== previousDate && String(values.weekdays) === String(getWeekday(previousDate))) {
    nextValues.weekdays = [getWeekday(date)];
  }
  return nextValues;
}

function hasOccurrence({ date, recurrence }: TaskInput): boolean {
  if (!recurrence?.endDate) return true;
  const { weekdays, endDate } = recurrence;
  return listDates({ start: date, end: addDays(date, 6) }).some(
    (otherDate) => otherDate <= endDate && weekdays.includes(getWeekday(otherDate)),
  );
}

/** Adds the rule that depends on prayer times: a series must occur before its end date. */
export function createTaskFormSchema(settings: LocatedSettings): typeof taskFormSchema {
  return taskFormSchema.refine((values) => hasOccurrence(convertToTaskInput(values, settings)), {
    path: ['endDate'],
    message: 'planner.errors.endDate' satisfies ParseKeys,
  });
}
