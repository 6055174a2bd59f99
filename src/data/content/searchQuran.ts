import {
  isValidReference,
  listReferences,
  type AyahReference,
} from '../../core/quran/ayahReference';
import { parseNumericQuery } from '../../core/quran/parseNumericQuery';
import { hasArabicScript, splitSearchWords } from '../../core/quran/splitSearchWords';
import { searchWordIndex, type WordIndex } from '../../core/quran/wordIndex';

/** A single letter is in nearly every ayah. */
const MIN_QUERY_LENGTH = 2;

const INDEX_LOADERS: Record<string, () => WordIndex> = {
  arabic: () => require('./generated/quran/arabic.index.json'),
  'en-pickthall': () => require('./generated/quran/en-pickthall.index.json'),
  'en-itani': () => require('./generated/quran/en-itani.index.json'),
  'en-yusufali': () => require('./generated/quran/en-yusufali.index.json'),
  'ur-kanzuliman': () => require('./generated/quran/ur-kanzuliman.index.json'),
};

let references: AyahReference[] | undefined;

/** Only a text in the query's script can match, so no other index is loaded. */
function listSearchedTextIds(query: string, translationId: string): string[] {
  const isUrdu = translationId.startsWith('ur-');
  if (hasArabicScript(query)) return isUrdu ? ['arabic', translationId] : ['arabic'];
  return isUrdu ? [] : [translationId];
}

/** Returns the ayah that `query` refers to, or every ayah that has its words, best match first. */
export function searchQuran(query: string, translationId: string): AyahReference[] {
  const numbers = parseNumericQuery(query);
  if (numbers) {
    const reference = { surah: numbers.surah, ayah: numbers.ayah ?? 0 };
    return isValidReference(reference) ? [reference] : [];
  }

  const terms = splitSearchWords(query);
  if (terms.join('').length < MIN_QUERY_LENGTH) return [];
  const ayahIndices = listSearchedTextIds(query, translationId).flatMap((textId) => {
    const index = INDEX_LOADERS[textId]?.();
    return index ? searchWordIndex(index, terms) : [];
  });
  const allReferences = (references ??= listReferences());
  return [...new Set(ayahIndices)].flatMap((ayahIndex) => allReferences[ayahIndex] ?? []);
}
