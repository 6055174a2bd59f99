import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { TIME_NAMES } from '../prayer/prayerNames';
import { countCharacters } from '../text/countCharacters';
import { clockTimeSchema, dateTimeSchema, isoDateSchema } from '../time/isoDate';

export const TASK_CATEGORIES = ['WORK', 'REST', 'FAMILY', 'WORSHIP', 'OTHER'] as const;
/** Each interval is opened by the entry of `TIME_NAMES` with the same index. */
export const INTERVALS = [
  'FAJR_SUNRISE',
  'SUNRISE_DHUHR',
  'DHUHR_ASR',
  'ASR_MAGHRIB',
  'MAGHRIB_ISHA',
  'ISHA_FAJR',
] as const;

const MAX_TITLE_LENGTH = 120;
export const MAX_DURATION_MINUTES = 1440;
export const MAX_RELATIVE_OFFSET_MINUTES = 720;

/** Also matches invisible format characters, such as direction marks. */
const BLANK_PATTERN = /^[\s\p{Cf}]*$/u;

export const taskTitleSchema = z
  .string()
  .trim()
  .refine((title) => !BLANK_PATTERN.test(title), 'planner.errors.titleRequired' satisfies ParseKeys)
  .refine(
    (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
    'planner.errors.titleTooLong' satisfies ParseKeys,
  );

const relativeStartSchema = z.object({
  timeName: z.enum(TIME_NAMES),
  /** Negative for a start before `timeName`. */
  offsetMin: z.int().min(-MAX_RELATIVE_OFFSET_MINUTES).max(MAX_RELATIVE_OFFSET_MINUTES),
});

const taskDetailsSchema = z.object({
  title: taskTitleSchema,
  category: z.enum(TASK_CATEGORIES),
  /** Applies to an untimed task only. A timed task's interval is derived from its start. */
  interval: z.enum(INTERVALS),
  startTime: clockTimeSchema.optional(),
  relativeStart: relativeStartSchema.optional(),
  durationMin: z.int().min(1).max(MAX_DURATION_MINUTES).optional(),
});

const recordSchema = taskDetailsSchema
  .extend({
    id: z.uuid(),
    /** Orders the untimed tasks of an interval. Defaults to `createdAt` in epoch milliseconds. */
    sortOrder: z.int().optional(),
    createdAt: dateTimeSchema,
  })
  .refine(
    ({ startTime, relativeStart }) => !startTime || !relativeStart,
    'startTime and relativeStart are mutually exclusive',
  );

export const taskSchema = recordSchema.safeExtend({
  /** The calendar date of `startTime`, or the date whose prayer times the task follows. */
  date: isoDateSchema,
  done: z.boolean(),
  /** Set on an occurrence of a recurring task. A stored occurrence replaces the derived one. */
  seriesId: z.uuid().optional(),
  /** Set on an occurrence that the user deleted or moved to another date. */
  isSkipped: z.literal(true).optional(),
});

export const recurringTaskSchema = recordSchema.safeExtend({
  /** Shared by the consecutive records into which "this and following" edits split a series. */
  seriesId: z.uuid(),
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  startDate: isoDateSchema,
  endDate: isoDateSchema.optional(),
});

export const plannerStateSchema = z.object({
  /** The last planner date on which the user answered the offer to carry tasks over. */
  carryOverAnsweredDate: isoDateSchema.nullable(),
});

export type Task = z.infer<typeof taskSchema>;
export type RecurringTask = z.infer<typeof recurringTaskSchema>;
export type TaskDetails = z.infer<typeof taskDetailsSchema>;
export type TaskStart = Pick<TaskDetails, 'startTime' | 'relativeStart'>;
export type Recurrence = Pick<RecurringTask, 'weekdays' | 'endDate'>;
export type TaskCategory = Task['category'];
export type Interval = Task['interval'];

/** What the user enters for a task. With `recurrence`, `date` is the first date of the series. */
export interface TaskInput extends TaskDetails {
  date: Task['date'];
  recurrence?: Recurrence;
}
