import { foldSurahName } from '../../src/core/quran/foldSurahName';
import { splitSearchWords } from '../../src/core/quran/splitSearchWords';
import type { SurahIndex } from '../../src/data/content/searchSurahs';
import { SURAH_NAMES } from '../../src/data/content/surahNames';
import { readSourceSurahs } from './readQuranSources';

const LATIN_ARTICLE_PATTERN = /^(A[a-z]+-|Ali? )/;
const ARABIC_ARTICLE_PATTERN = /^(ال|آل )/;

/** People type a name with its assimilated article, with a plain `al`, or with none. */
function listNameVariants(name: string): string[] {
  return [
    name,
    name.replace(LATIN_ARTICLE_PATTERN, 'al'),
    name.replace(LATIN_ARTICLE_PATTERN, ''),
    name.replace(ARABIC_ARTICLE_PATTERN, ''),
  ];
}

function joinKeys(keys: string[]): string {
  return `|${[...new Set(keys)].join('|')}|`;
}

export function buildSurahIndex(): SurahIndex {
  const sourceSurahs = readSourceSurahs();
  return SURAH_NAMES.map(([transliteration, meaning, ...aliases], index) => {
    const arabicName = sourceSurahs[index]?.name ?? '';
    const names = [transliteration, arabicName, ...aliases].flatMap(listNameVariants);
    const meanings = [meaning, meaning.replace(/^The /, '')];
    return {
      nameKeys: joinKeys(names.map(foldSurahName)),
      meaningKeys: joinKeys(meanings.map((text) => splitSearchWords(text).join(' '))),
    };
  });
}
