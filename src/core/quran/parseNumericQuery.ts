import { normalizeDigits } from '../text/parseNumber';

/** A surah number, then optionally an ayah or a range of them. A trailing separator is still being typed. */
const NUMERIC_QUERY_PATTERN = /^(\d+)(?:[\s:.,/\u060c\u066b-]+(\d+)?(?:\s*[-\u2013]\s*\d*)?)?$/;

/** Reads `36`, `2:255` or `2 255` in any digits, and a range as its first ayah. The numbers are not range-checked. */
export function parseNumericQuery(query: string): { surah: number; ayah?: number } | null {
  const [, surah, ayah] = NUMERIC_QUERY_PATTERN.exec(normalizeDigits(query).trim()) ?? [];
  if (surah === undefined) return null;
  return { surah: Number(surah), ayah: ayah === undefined ? undefined : Number(ayah) };
}
