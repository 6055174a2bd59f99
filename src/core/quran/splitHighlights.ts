import { splitSearchWords } from './splitSearchWords';
import { createWordMatcher } from './wordIndex';

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

const WORD_PATTERN = /([\p{L}\p{M}'\u2019]+)/u;

const ASCII_WORD_PATTERN = /^[a-z]+$/i;

/** Most words are plain ASCII, for which full normalisation is needlessly slow. */
function normalizeWord(word: string): string {
  return ASCII_WORD_PATTERN.test(word) ? word.toLowerCase() : splitSearchWords(word).join('');
}

/** Divides `text` so that each word that matches a word of `query` is a segment of its own. */
export function splitHighlights(text: string, query: string): TextSegment[] {
  const matchers = splitSearchWords(query).map(createWordMatcher);
  const segments: TextSegment[] = [];
  text.split(WORD_PATTERN).forEach((token, index) => {
    // The pattern's capture group puts the words at the odd indices.
    const word = index % 2 === 1 ? normalizeWord(token) : '';
    const isHighlighted = matchers.some((isMatch) => isMatch(word));
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isHighlighted === isHighlighted) lastSegment.text += token;
    else segments.push({ text: token, isHighlighted });
  });
  return segments;
}
