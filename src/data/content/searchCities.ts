import { normalizeSearchText } from '../../core/text/normalizeSearchText';
import {
  loadCityTable,
  OFFSET_RADIX,
  readCity,
  readRegionOffset,
  readRegionSearchText,
  type City,
  type CityTable,
} from './cityTable';

export type { City } from './cityTable';

const MAX_RESULT_COUNT = 50;
/** Bounds the work for pasted text. No city, region and country together have more words. */
const MAX_WORD_COUNT = 12;
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

/** Returns the name indexes to scan and the substring to find in each, best kind of match first. */
function listLookups(table: CityTable, name: string): [nameIndex: string, pattern: string][] {
  const nameIndexes = ARABIC_SCRIPT_PATTERN.test(name)
    ? [table.arabicScriptNames]
    : [table.primaryNames, table.latinScriptNames];
  const [exactPattern, prefixPattern, laterWordPattern] = [`|${name}|`, `|${name}`, ` ${name}`];
  return [exactPattern, prefixPattern, laterWordPattern].flatMap((pattern) =>
    nameIndexes.map((nameIndex): [string, string] => [nameIndex, pattern]),
  );
}

/** Returns a test of whether each qualifier starts a word of a city's region or country. */
function createRegionFilter(
  table: CityTable,
  qualifierWords: string[],
): (offset: number) => boolean {
  const resultsByRegionOffset = new Map<number, boolean>();
  return (offset) => {
    const regionOffset = readRegionOffset(table, offset);
    let isMatch = resultsByRegionOffset.get(regionOffset);
    if (isMatch === undefined) {
      const searchText = ` ${readRegionSearchText(table, regionOffset)}`;
      isMatch = qualifierWords.every((word) => searchText.includes(` ${word}`));
      resultsByRegionOffset.set(regionOffset, isMatch);
    }
    return isMatch;
  };
}

/** Adds the record offsets of matching cities to `offsets` until it is full. */
function collectMatches(
  table: CityTable,
  name: string,
  qualifierWords: string[],
  offsets: Set<number>,
): void {
  const matchesRegion = createRegionFilter(table, qualifierWords);
  for (const [nameIndex, pattern] of listLookups(table, name)) {
    let searchStart = 0;
    while (offsets.size < MAX_RESULT_COUNT) {
      const matchStart = nameIndex.indexOf(pattern, searchStart);
      if (matchStart === -1) break;
      const offsetStart = nameIndex.indexOf(':', matchStart) + 1;
      searchStart = nameIndex.indexOf('|', offsetStart);
      const offset = parseInt(nameIndex.slice(offsetStart, searchStart), OFFSET_RADIX);
      if (matchesRegion(offset)) offsets.add(offset);
    }
  }
}

/**
 * Returns up to 50 cities: exact matches, then prefixes, then later words of a name. Within each,
 * a city's own name precedes an alternate name, and larger cities come first. Trailing words of
 * `query` may name a region or country, as in `paris, texas`.
 */
export function searchCities(query: string): City[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [];

  const table = loadCityTable();
  const words = normalizedQuery.split(' ', MAX_WORD_COUNT);
  const offsets = new Set<number>();
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const name = words.slice(0, nameWordCount).join(' ');
    collectMatches(table, name, words.slice(nameWordCount), offsets);
  }
  return Array.from(offsets, (offset) => readCity(table, offset));
}
