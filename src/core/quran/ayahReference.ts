export interface AyahReference {
  surah: number;
  ayah: number;
}

export const SURAH_COUNT = 114;
export const TOTAL_AYAH_COUNT = 6236;

/** The Kufan numbering. It is not generated, so that validating a record loads no content. */
const AYAH_COUNTS = [
  7, 286, 200, 176, 120, 165, 206, 75, 129, 109, 123, 111, 43, 52, 99, 128, 111, 110, 98, 135, 112,
  78, 118, 64, 77, 227, 93, 88, 69, 60, 34, 30, 73, 54, 45, 83, 182, 88, 75, 85, 54, 53, 89, 59, 37,
  35, 38, 29, 18, 45, 60, 49, 62, 55, 78, 96, 29, 22, 24, 13, 14, 11, 11, 18, 12, 12, 30, 52, 52,
  44, 28, 28, 20, 56, 40, 31, 50, 40, 46, 42, 29, 19, 36, 25, 22, 17, 19, 26, 30, 20, 15, 21, 11, 8,
  8, 19, 5, 8, 8, 11, 11, 8, 3, 9, 5, 4, 7, 3, 6, 3, 5, 4, 5, 6,
];

/** Returns 0 unless `surah` is an integer in 1..114. */
export function getAyahCount(surah: number): number {
  return AYAH_COUNTS[surah - 1] ?? 0;
}

export function isValidReference({ surah, ayah }: AyahReference): boolean {
  return Number.isInteger(ayah) && ayah >= 1 && ayah <= getAyahCount(surah);
}

export function isSameReference(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}

/** Orders references as the mushaf does. */
export function compareReferences(first: AyahReference, second: AyahReference): number {
  return first.surah - second.surah || first.ayah - second.ayah;
}

export function formatReference({ surah, ayah }: AyahReference): string {
  return `${surah}:${ayah}`;
}

/** Returns every ayah's reference, in the order of the mushaf. */
export function listReferences(): AyahReference[] {
  return AYAH_COUNTS.flatMap((ayahCount, surahIndex) =>
    Array.from({ length: ayahCount }, (_, index) => ({ surah: surahIndex + 1, ayah: index + 1 })),
  );
}
