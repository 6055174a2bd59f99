import { bookmarkSchema } from '../../core/quran/bookmarkSchema';
import { EMPTY_PROGRESS, quranProgressSchema } from '../../core/quran/quranProgress';
import { readerPreferencesSchema, TEXT_SCALE } from '../../core/quran/readerPreferencesSchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const bookmarkCollection = defineRecords({
  name: 'bookmarks',
  schema: bookmarkSchema,
  partitioning: 'none',
});

export const quranProgressDocument = defineDocument({
  name: 'quranProgress',
  schema: quranProgressSchema,
  defaultValue: EMPTY_PROGRESS,
});

export const readerPreferencesDocument = defineDocument({
  name: 'quranReaderPreferences',
  schema: readerPreferencesSchema,
  defaultValue: { textScalePercent: TEXT_SCALE.default },
});
