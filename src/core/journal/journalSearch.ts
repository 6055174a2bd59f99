import { normalizeSearchText } from '../text/normalizeSearchText';
import type { IsoDate } from '../time/isoDate';

const EXCERPT_WORD_COUNT = 36;
const WORD_GROUP_SIZE = 8;
const CONTEXT_WORD_COUNT = 5;
const MAX_EXCERPT_WORD_LENGTH = 200;

/** The fields that journal entries and intentions share. */
export interface JournalRecord {
  id: string;
  date: IsoDate;
  prompt?: string;
  text: string;
}

export interface JournalFilter {
  /** The result of `parseSearchTerms`. An empty list matches every record. */
  terms: readonly string[];
  /** Excludes records after this date. */
  endDate?: IsoDate;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const searchTextCache = new WeakMap<JournalRecord, string>();

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** A query without letters or digits, such as an emoji, is searched literally. */
export function parseSearchTerms(query: string): string[] {
  return query === '' ? [] : splitWords(normalizeSearchText(query) || query);
}

/** The text is also searched as written, for a term that normalisation would remove. */
function createSearchText(text: string): string {
  return `${normalizeSearchText(text)} ${text}`;
}

function containsTerm(text: string, terms: readonly string[]): boolean {
  const searchText = createSearchText(text);
  return terms.some((term) => searchText.includes(term));
}

/** Records are immutable, so each is normalised once for all keystrokes. */
export function getRecordSearchText(record: JournalRecord): string {
  const searchText =
    searchTextCache.get(record) ?? createSearchText(`${record.prompt ?? ''} ${record.text}`);
  searchTextCache.set(record, searchText);
  return searchText;
}

/** Every term must occur in the record's prompt or text, in any order. */
export function matchesFilter(record: JournalRecord, { terms, endDate }: JournalFilter): boolean {
  if (endDate !== undefined && record.date > endDate) return false;
  return terms.every((term) => getRecordSearchText(record).includes(term));
}

/** Returns the first match from `startIndex`, or -1. Tests groups first: normalizing has a fixed cost. */
function findMatchIndex(
  words: readonly string[],
  terms: readonly string[],
  startIndex = 0,
): number {
  for (let index = startIndex; terms.length > 0 && index < words.length; index += WORD_GROUP_SIZE) {
    const group = words.slice(index, index + WORD_GROUP_SIZE);
    if (containsTerm(group.join(' '), terms)) {
      const offset = group.findIndex((word) => containsTerm(word, terms));
      if (offset >= 0) return index + offset;
    }
  }
  return -1;
}

/** Joins `words` with spaces, and gives each word that contains a term its own segment. */
export function highlightWords(words: readonly string[], terms: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  function appendText(text: string, isMatch: boolean): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  }
  let matchIndex = findMatchIndex(words, terms);
  words.forEach((word, index) => {
    if (index > 0) appendText(' ', false);
    appendText(word, index === matchIndex);
    if (index === matchIndex) matchIndex = findMatchIndex(words, terms, index + 1);
  });
  return segments;
}

/** Returns the start of `text`, or the passage that begins shortly before the first match. */
export function createExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const words = splitWords(text);
  const matchIndex = findMatchIndex(words, terms);
  const startIndex = Math.max(0, matchIndex - CONTEXT_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  return highlightWords(
    [
      ...(startIndex > 0 ? ['…'] : []),
      ...words.slice(startIndex, endIndex).map((word) => word.slice(0, MAX_EXCERPT_WORD_LENGTH)),
      ...(endIndex < words.length ? ['…'] : []),
    ],
    terms,
  );
}
