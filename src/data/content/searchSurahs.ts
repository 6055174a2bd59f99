import { foldSurahName } from '../../core/quran/foldSurahName';
import { splitSearchWords } from '../../core/quran/splitSearchWords';

/** Per surah, each key enclosed in `|`. */
export type SurahIndex = { nameKeys: string; meaningKeys: string }[];

const MIN_PREFIX_LENGTH = 2;
/** This common word is no surah's name, but its folded key begins thirteen of them. */
const EXCLUDED_QUERY = 'allah';

/** Returns the numbers of the surahs whose name or meaning starts with `query`, exact names first. */
export function searchSurahs(query: string): number[] {
  const nameKey = foldSurahName(query);
  const meaningKey = splitSearchWords(query).join(' ');
  if (meaningKey === EXCLUDED_QUERY) return [];
  const allowsPrefix = nameKey.length >= MIN_PREFIX_LENGTH;
  const index: SurahIndex = require('./generated/quran/surahIndex.json');
  const exactMatches: number[] = [];
  const prefixMatches: number[] = [];
  index.forEach(({ nameKeys, meaningKeys }, surahIndex) => {
    const hasPrefix = nameKeys.includes(`|${nameKey}`) || meaningKeys.includes(`|${meaningKey}`);
    if (nameKeys.includes(`|${nameKey}|`)) exactMatches.push(surahIndex + 1);
    else if (allowsPrefix && hasPrefix) prefixMatches.push(surahIndex + 1);
  });
  return [...exactMatches, ...prefixMatches];
}
