import { getAyahCount, isValidReference, type AyahReference } from '../../core/quran/ayahReference';
import { foldSurahName } from '../../core/quran/foldSurahName';
import { parseNumericQuery } from '../../core/quran/parseNumericQuery';
import { normalizeDigits } from '../../core/text/parseNumber';
import { loadQuranMetadata } from '../../data/content/quranMetadata';
import { searchQuran } from '../../data/content/searchQuran';
import { searchSurahs } from '../../data/content/searchSurahs';

export interface SearchResults {
  surahs: number[];
  ayahs: AyahReference[];
  /** True if `ayahs` were found by their words. */
  isTextSearch?: boolean;
  /** True if a number is too large or 0. `surahs` is then empty unless only the ayah is wrong. */
  isOutOfRange?: boolean;
}

const SURAH_WORD_PATTERN = /^(s(u|oo)ra[ht]?|سور[ةه])\s+/i;
const NAME_AND_AYAH_PATTERN = /^(\D+?)[\s:]+(\d+)$/;
const JUZ_PATTERN = /^(?:juz'?|para|(?:ال)?جزء)\s*(\d+)$/i;
const AYAT_AL_KURSI_PATTERN = /^(aiat?[ahu]*l?|ايه)?(kursi|الكرسي)$/;
const AYAT_AL_KURSI = { surah: 2, ayah: 255 };

function resolveNumbers(surah: number, ayah?: number): SearchResults {
  if (getAyahCount(surah) === 0) return { surahs: [], ayahs: [], isOutOfRange: true };
  if (ayah === undefined) return { surahs: [surah], ayahs: [] };
  if (isValidReference({ surah, ayah })) return { surahs: [], ayahs: [{ surah, ayah }] };
  return { surahs: [surah], ayahs: [], isOutOfRange: true };
}

/** Interprets the search field: a surah's number or name, a reference, a juz, or words of the text. */
export function resolveSearchQuery(query: string, translationId: string): SearchResults {
  const surahQuery = normalizeDigits(query).trim().replace(SURAH_WORD_PATTERN, '');
  const numbers = parseNumericQuery(surahQuery);
  if (numbers) return resolveNumbers(numbers.surah, numbers.ayah);

  const [, juz] = JUZ_PATTERN.exec(surahQuery) ?? [];
  if (juz !== undefined) {
    const start = loadQuranMetadata().juzStarts[Number(juz) - 1];
    return { surahs: [], ayahs: start ? [start] : [] };
  }

  const [, name, ayah] = NAME_AND_AYAH_PATTERN.exec(surahQuery) ?? [];
  const [namedSurah] = name === undefined ? [] : searchSurahs(name);
  if (namedSurah !== undefined) return resolveNumbers(namedSurah, Number(ayah));

  if (AYAT_AL_KURSI_PATTERN.test(foldSurahName(query)))
    return { surahs: [], ayahs: [AYAT_AL_KURSI] };
  return {
    surahs: searchSurahs(surahQuery),
    ayahs: searchQuran(query, translationId),
    isTextSearch: true,
  };
}
