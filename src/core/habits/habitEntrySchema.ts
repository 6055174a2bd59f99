import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseWholeNumber } from '../text/parseNumber';
import { isoDateSchema } from '../time/isoDate';

export const MAX_ENTRY_VALUE = 99_999;

const VALUE_ERROR = 'habits.errors.countOutOfRange' satisfies ParseKeys;
const valueSchema = z.int(VALUE_ERROR).min(0).max(MAX_ENTRY_VALUE, VALUE_ERROR);

export const habitEntrySchema = z.object({
  id: z.uuid(),
  habitId: z.uuid(),
  date: isoDateSchema,
  value: valueSchema,
});

/** An empty field means 0. */
export const countFormSchema = z.object({
  value: z
    .string()
    .trim()
    .transform((text) => (text === '' ? 0 : parseWholeNumber(text)))
    .pipe(valueSchema),
});

export type HabitEntry = z.infer<typeof habitEntrySchema>;

/** Returns 0 if `habitId` has no entry on `date`. */
export function getEntryValue(
  entries: readonly HabitEntry[],
  { habitId, date }: Pick<HabitEntry, 'habitId' | 'date'>,
): number {
  return entries.find((entry) => entry.habitId === habitId && entry.date === date)?.value ?? 0;
}
