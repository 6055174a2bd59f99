import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { parseWholeNumber } from '../text/parseNumber';
import { dateTimeSchema } from '../time/isoDate';

const PHRASE_IDS = [
  'subhanAllah',
  'alhamdulillah',
  'allahuAkbar',
  'tahlil',
  'istighfar',
  'subhanAllahWaBihamdih',
  'hawqalah',
  'salawat',
] as const;
/** The counters that every user has. The identifiers are stored, so they must not be renamed. */
export const PRESET_IDS = ['afterPrayer', ...PHRASE_IDS] as const;

export const DEFAULT_TARGET = 33;
export const COMMON_TARGETS = [DEFAULT_TARGET, 99];
const MAX_TARGET = 9999;
const MAX_LABEL_LENGTH = 80;

const INVALID_TARGET_KEY = 'tasbih.target.invalid' satisfies ParseKeys;
const targetSchema = z
  .int(INVALID_TARGET_KEY)
  .min(1, INVALID_TARGET_KEY)
  .max(MAX_TARGET, INVALID_TARGET_KEY);

const labelSchema = z
  .string()
  .trim()
  .refine(
    (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
    'tasbih.label.tooLong' satisfies ParseKeys,
  );

export const tasbihSessionSchema = z
  .object({
    id: z.uuid(),
    /** Null for the user's own phrase. */
    presetId: z.enum(PRESET_IDS).nullable(),
    /** Empty for a preset, whose name depends on the language. */
    label: labelSchema,
    count: z.int().min(0),
    target: targetSchema,
    updatedAt: dateTimeSchema,
  })
  .refine(
    ({ presetId, label }) => (presetId === null) === (label !== ''),
    'exactly one of presetId and label must be set',
  );

export const tasbihPreferencesSchema = z.object({
  selectedKey: z.union([z.enum(PRESET_IDS), z.uuid()]),
  pulsesOnEveryTap: z.boolean(),
});

export const targetFormSchema = z.object({
  target: z
    .string()
    .transform((text) => parseWholeNumber(text) ?? 0)
    .pipe(targetSchema),
});

export const labelFormSchema = z.object({
  label: labelSchema.min(1, 'tasbih.label.required' satisfies ParseKeys),
});

export type PhraseId = (typeof PHRASE_IDS)[number];
export type PresetId = (typeof PRESET_IDS)[number];
export type TasbihSession = z.infer<typeof tasbihSessionSchema>;
export type TasbihPreferences = z.infer<typeof tasbihPreferencesSchema>;
