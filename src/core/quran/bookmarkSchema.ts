import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { dateTimeSchema } from '../time/isoDate';
import { isValidReference } from './ayahReference';

export const MAX_NOTE_LENGTH = 500;

const noteSchema = z
  .string()
  .trim()
  .refine(
    (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
    'quran.bookmarks.noteTooLong' satisfies ParseKeys,
  );

export const bookmarkSchema = z
  .object({
    id: z.uuid(),
    surah: z.int(),
    ayah: z.int(),
    note: noteSchema.optional(),
    createdAt: dateTimeSchema,
  })
  .refine(isValidReference, 'surah and ayah do not identify an ayah');

export const noteFormSchema = z.object({ text: noteSchema });

export type Bookmark = z.infer<typeof bookmarkSchema>;
