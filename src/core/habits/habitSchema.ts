import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { parseWholeNumber } from '../text/parseNumber';
import { dateTimeSchema, isoDateSchema } from '../time/isoDate';

export const HABIT_TYPES = ['BOOL', 'COUNT'] as const;
export const HABIT_ICONS = [
  'PLANT',
  'MOSQUE',
  'QURAN',
  'WATER',
  'WALK',
  'EXERCISE',
  'BOOK',
  'CHARITY',
  'FAMILY',
  'SLEEP',
  'FOOD',
  'WRITING',
] as const;

const MAX_NAME_LENGTH = 60;
const targetSchema = z.int().min(1).max(9999);

const nameSchema = z
  .string()
  .trim()
  .min(1, 'habits.errors.nameBlank' satisfies ParseKeys)
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    'habits.errors.nameTooLong' satisfies ParseKeys,
  );

/** The fields whose changes apply from a date on. A `BOOL` habit has the target 1. */
const scheduleSchema = z.object({
  type: z.enum(HABIT_TYPES),
  target: targetSchema,
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1, 'habits.errors.noWeekday' satisfies ParseKeys)
    .refine((weekdays) => new Set(weekdays).size === weekdays.length, 'weekdays has duplicates'),
  archived: z.boolean(),
});

export const habitSchema = scheduleSchema.extend({
  id: z.uuid(),
  name: nameSchema,
  icon: z.enum(HABIT_ICONS),
  createdAt: dateTimeSchema,
  /** The date of creation, or of the first entry if that is earlier. */
  startDate: isoDateSchema,
  /** Replaced schedules, oldest first. Each applies up to and including its `endDate`. */
  previousSchedules: z
    .array(scheduleSchema.extend({ endDate: isoDateSchema }))
    .refine(
      (schedules) =>
        schedules.every(({ endDate }, index) => endDate > (schedules[index - 1]?.endDate ?? '')),
      'previousSchedules is not in ascending order of endDate',
    ),
});

export const habitFormSchema = habitSchema
  .pick({ name: true, icon: true, type: true, weekdays: true })
  .extend({ target: z.string() })
  .refine(
    ({ type, target }) =>
      type === 'BOOL' || targetSchema.safeParse(parseWholeNumber(target)).success,
    { path: ['target'], error: 'habits.errors.targetOutOfRange' satisfies ParseKeys },
  )
  .transform(({ target, ...fields }) => ({
    ...fields,
    target: fields.type === 'BOOL' ? 1 : Number(parseWholeNumber(target)),
  }));

export type Habit = z.infer<typeof habitSchema>;
export type HabitIcon = Habit['icon'];
export type HabitSchedule = z.infer<typeof scheduleSchema>;
export type HabitFormValues = z.input<typeof habitFormSchema>;
export type HabitFields = z.output<typeof habitFormSchema>;
export type HabitChanges = Partial<HabitFields & HabitSchedule>;
