import { z } from 'zod';

export const MIN_ADHKAR_FONT_SIZE = 20;
export const MAX_ADHKAR_FONT_SIZE = 40;
export const DEFAULT_ADHKAR_FONT_SIZE = 28;

/** A null switch follows the language: on in English and off in Arabic. */
export const adhkarPreferencesSchema = z.object({
  fontSize: z.int().min(MIN_ADHKAR_FONT_SIZE).max(MAX_ADHKAR_FONT_SIZE),
  showsTransliteration: z.boolean().nullable(),
  showsMeaning: z.boolean().nullable(),
});

export type AdhkarPreferences = z.infer<typeof adhkarPreferencesSchema>;
