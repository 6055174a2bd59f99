import { getAyahCount, SURAH_COUNT } from '../../core/quran/ayahReference';
import { loadQuranMetadata, type QuranMetadata } from './quranMetadata';
import { SURAH_NAMES } from './surahNames';

export type Surah = QuranMetadata['surahs'][number] & {
  transliteration: string;
  meaning: string;
  ayahCount: number;
};

/** Describes a surah without loading its text. */
export function getSurah(surah: number): Surah {
  const names = SURAH_NAMES[surah - 1];
  const metadata = loadQuranMetadata().surahs[surah - 1];
  if (!names || !metadata) throw new RangeError(`surah ${surah} is out of range 1..${SURAH_COUNT}`);
  const [transliteration, meaning] = names;
  return { ...metadata, transliteration, meaning, ayahCount: getAyahCount(surah) };
}
