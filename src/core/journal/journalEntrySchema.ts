import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { dateTimeSchema, isoDateSchema } from '../time/isoDate';

export const MAX_ENTRY_LENGTH = 50_000;
const MAX_PROMPT_LENGTH = 200;

function createTextSchema(maxLength: number, message: ParseKeys): z.ZodString {
  // Code points never outnumber code units, so most texts need no count.
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, message);
}

/** An empty `prompt` means none. */
export const journalFormSchema = z.object({
  date: isoDateSchema,
  prompt: createTextSchema(MAX_PROMPT_LENGTH, 'journal.editor.promptTooLong'),
  text: createTextSchema(MAX_ENTRY_LENGTH, 'journal.editor.textTooLong'),
});

/** `prompt` is stored as text, so that a change of language or wording leaves entries intact. */
export const journalEntrySchema = journalFormSchema
  .partial({ prompt: true })
  .extend({ id: z.uuid(), updatedAt: dateTimeSchema });

export const journalLockSchema = z.object({ isEnabled: z.boolean() });

export type JournalFormValues = z.infer<typeof journalFormSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Returns `values`, with each field that is over its limit taken from `validValues`. */
export function keepValidFields(
  values: JournalFormValues,
  validValues: Omit<JournalFormValues, 'date'>,
): JournalFormValues {
  const { prompt, text } = journalFormSchema.shape;
  return {
    date: values.date,
    prompt: prompt.safeParse(values.prompt).data ?? validValues.prompt,
    text: text.safeParse(values.text).data ?? validValues.text,
  };
}
