import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { TIME_NAMES } from '../prayer/prayerNames';
import { parseWholeNumber } from '../text/parseNumber';
import { clockTimeSchema, isoDateSchema } from '../time/isoDate';
import {
  INTERVALS,
  MAX_DURATION_MINUTES,
  MAX_RELATIVE_OFFSET_MINUTES,
  TASK_CATEGORIES,
  taskTitleSchema,
} from './taskSchema';

export const START_TYPES = ['NONE', 'CLOCK', 'RELATIVE'] as const;
export const OFFSET_DIRECTIONS = ['BEFORE', 'AFTER'] as const;
export const REPEAT_TYPES = ['NONE', 'DAILY', 'WEEKDAYS'] as const;

function isEmptyOrInRange(text: string, min: number, max: number): boolean {
  const value = parseWholeNumber(text);
  return text.trim() === '' || (value !== null && value >= min && value <= max);
}

function createIssue(field: string, message: ParseKeys): { path: string[]; message: string } {
  return { path: [field], message };
}

export const taskFormSchema = z
  .object({
    title: taskTitleSchema,
    category: z.enum(TASK_CATEGORIES),
    /** With `interval`, the slot that the user chose. */
    plannerDate: isoDateSchema,
    interval: z.enum(INTERVALS),
    /** The calendar date of a timed task, unless its start falls in the night of `plannerDate`. */
    date: isoDateSchema,
    startType: z.enum(START_TYPES),
    startTime: clockTimeSchema.nullable(),
    timeName: z.enum(TIME_NAMES),
    offsetDirection: z.enum(OFFSET_DIRECTIONS),
    offsetText: z.string(),
    durationText: z.string(),
    repeatType: z.enum(REPEAT_TYPES),
    weekdays: z.array(z.int()),
    endDate: isoDateSchema.nullable(),
  })
  .refine(
    ({ durationText }) => isEmptyOrInRange(durationText, 1, MAX_DURATION_MINUTES),
    createIssue('durationText', 'planner.errors.duration'),
  )
  .refine(
    ({ startType, offsetText }) =>
      startType !== 'RELATIVE' || isEmptyOrInRange(offsetText, 0, MAX_RELATIVE_OFFSET_MINUTES),
    createIssue('offsetText', 'planner.errors.offset'),
  )
  .refine(
    ({ repeatType, weekdays }) => repeatType !== 'WEEKDAYS' || weekdays.length > 0,
    createIssue('weekdays', 'planner.errors.weekdays'),
  );

export type TaskFormValues = z.infer<typeof taskFormSchema>;
