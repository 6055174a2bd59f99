import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { addDays, isoDateSchema, type DateRange, type IsoDate } from '../time/isoDate';

const MAX_REFLECTION_LENGTH = 10_000;

export const weeklyReflectionSchema = z.object({
  id: z.uuid(),
  /** The first date of the week, in the device's locale at the time of writing. */
  weekStart: isoDateSchema,
  text: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= MAX_REFLECTION_LENGTH,
      'habits.errors.reflectionTooLong' satisfies ParseKeys,
    ),
});

export const reflectionFormSchema = weeklyReflectionSchema.pick({ text: true });

export type WeeklyReflection = z.infer<typeof weeklyReflectionSchema>;

/**
 * Returns the `weekStart` values of all weeks that share at least four days with the given one.
 * The ranges of consecutive weeks are adjacent, so in any locale each reflection is in one range.
 */
export function getReflectionRange(weekStart: IsoDate): DateRange {
  return { start: addDays(weekStart, -3), end: addDays(weekStart, 3) };
}

/** Reflections that were written in different locales can belong to the same week. */
export function joinReflections(reflections: readonly WeeklyReflection[]): string {
  return reflections.map(({ text }) => text).join('\n\n');
}
