import { z } from 'zod';

import { isValidReference, type AyahReference } from './ayahReference';

/** By surah number: how many of its ayahs are read, counted from its first. */
const readAyahCountsSchema = z
  .record(z.string().regex(/^[1-9]\d*$/), z.int())
  .refine(
    (counts) =>
      Object.entries(counts).every(([surah, ayah]) =>
        isValidReference({ surah: Number(surah), ayah }),
      ),
    'readAyahCounts has a count outside its surah',
  );

export const quranProgressSchema = z
  .object({
    /** Both are null until an ayah is marked. */
    lastSurah: z.int().nullable(),
    lastAyah: z.int().nullable(),
    ayahsRead: z.int().nonnegative(),
    readAyahCounts: readAyahCountsSchema,
  })
  .superRefine(({ lastSurah, lastAyah }, context) => {
    if (lastSurah === null && lastAyah === null) return;
    if (isValidReference({ surah: lastSurah ?? 0, ayah: lastAyah ?? 0 })) return;
    // An issue on each field makes a repair reset both, and keep the counts.
    for (const field of ['lastSurah', 'lastAyah']) {
      const message = `${lastSurah}:${lastAyah} does not identify an ayah`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  // `ayahsRead` is derived on every read and write, so it cannot disagree with the counts.
  .overwrite((progress) => ({
    ...progress,
    ayahsRead: Object.values(progress.readAyahCounts).reduce((sum, count) => sum + count, 0),
  }));

export type QuranProgress = z.infer<typeof quranProgressSchema>;

export const EMPTY_PROGRESS: QuranProgress = {
  lastSurah: null,
  lastAyah: null,
  ayahsRead: 0,
  readAyahCounts: {},
};

export function getSavedPosition({ lastSurah, lastAyah }: QuranProgress): AyahReference | null {
  return lastSurah === null || lastAyah === null ? null : { surah: lastSurah, ayah: lastAyah };
}

export function getReadAyahCount(progress: QuranProgress, surah: number): number {
  return progress.readAyahCounts[surah] ?? 0;
}

/** Moves the saved position, and adds the ayahs of that surah up to it. It never subtracts. */
export function applyReadMark(
  progress: QuranProgress,
  { surah, ayah }: AyahReference,
): QuranProgress {
  return quranProgressSchema.parse({
    ...progress,
    lastSurah: surah,
    lastAyah: ayah,
    readAyahCounts: {
      ...progress.readAyahCounts,
      [surah]: Math.max(ayah, getReadAyahCount(progress, surah)),
    },
  });
}
