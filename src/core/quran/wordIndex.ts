import { hasArabicScript, splitSearchWords } from './splitSearchWords';

/** A searchable list of texts, at two bytes per word. */
export interface WordIndex {
  /** The distinct words, separated by spaces. */
  vocabulary: string;
  /** One character per word, whose code is its 1-based vocabulary index. Code 0 ends a text. */
  wordCodes: string;
}

const TEXT_END_CODE = 0;
/** Each term takes one bit of a 32-bit mask. Further words of a query are ignored. */
const MAX_TERM_COUNT = 30;
/** Arabic joins conjunctions, prepositions and the article to the next word. */
const ARABIC_PREFIX_PATTERN = /^[وف]?([بك]?(ال)?|لل?)$/;

const vocabularyCache = new WeakMap<WordIndex, string[]>();

export function buildWordIndex(texts: string[]): WordIndex {
  const codesByWord = new Map<string, number>();
  const encodedTexts = texts.map((text) => {
    const codes = splitSearchWords(text).map((word) => {
      const code = codesByWord.get(word) ?? codesByWord.size + 1;
      codesByWord.set(word, code);
      return code;
    });
    return String.fromCharCode(...codes, TEXT_END_CODE);
  });
  return { vocabulary: [...codesByWord.keys()].join(' '), wordCodes: encodedTexts.join('') };
}

/** An Arabic-script term matches anywhere in a word, and any other term at its start. */
export function createWordMatcher(term: string): (word: string) => boolean {
  return hasArabicScript(term) ? (word) => word.includes(term) : (word) => word.startsWith(term);
}

function isWholeWord(word: string, term: string): boolean {
  return word.endsWith(term) && ARABIC_PREFIX_PATTERN.test(word.slice(0, -term.length));
}

/** Returns masks by word code, in which bit n is set if the word matches term n. */
function buildTermMasks(
  index: WordIndex,
  terms: string[],
): Record<'partial' | 'whole', Int32Array> {
  const words = vocabularyCache.get(index) ?? index.vocabulary.split(' ');
  vocabularyCache.set(index, words);
  const partial = new Int32Array(words.length + 1);
  const whole = new Int32Array(words.length + 1);
  terms.forEach((term, termIndex) => {
    const isMatch = createWordMatcher(term);
    words.forEach((word, wordIndex) => {
      if (!isMatch(word)) return;
      const code = wordIndex + 1;
      partial[code] = (partial[code] ?? 0) | (1 << termIndex);
      if (isWholeWord(word, term)) whole[code] = (whole[code] ?? 0) | (1 << termIndex);
    });
  });
  return { partial, whole };
}

/**
 * Returns the indices of the texts that match every term: first those with the exact phrase, then
 * those with the phrase in longer words, then the rest. Each group is in ascending order.
 */
export function searchWordIndex(index: WordIndex, queryTerms: string[]): number[] {
  const terms = queryTerms.slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return [];
  const { partial, whole } = buildTermMasks(index, terms);
  const lastTermBit = 1 << (terms.length - 1);
  const allTermBits = lastTermBit * 2 - 1;
  const { wordCodes } = index;
  const exactMatches: number[] = [];
  const phraseMatches: number[] = [];
  const scatteredMatches: number[] = [];

  // The shift-and algorithm: bit n of a state is set if terms 0..n end at the current word.
  let textIndex = 0;
  let exactState = 0;
  let phraseState = 0;
  let exactBits = 0;
  let phraseBits = 0;
  let matchedTermBits = 0;
  for (let offset = 0; offset < wordCodes.length; offset += 1) {
    const code = wordCodes.charCodeAt(offset);
    const mask = partial[code] ?? 0;
    if (mask !== 0) {
      exactState = ((exactState << 1) | 1) & (whole[code] ?? 0);
      phraseState = ((phraseState << 1) | 1) & mask;
      exactBits |= exactState;
      phraseBits |= phraseState;
      matchedTermBits |= mask;
      continue;
    }
    exactState = phraseState = 0;
    if (code !== TEXT_END_CODE) continue;

    if (exactBits & lastTermBit) exactMatches.push(textIndex);
    else if (phraseBits & lastTermBit) phraseMatches.push(textIndex);
    else if (matchedTermBits === allTermBits) scatteredMatches.push(textIndex);
    exactBits = phraseBits = matchedTermBits = 0;
    textIndex += 1;
  }
  return [...exactMatches, ...phraseMatches, ...scatteredMatches];
}
