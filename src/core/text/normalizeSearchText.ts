/** Lowercase letters that Unicode does not decompose, and variants of the same Arabic letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ə: 'a', // Schwa
  ǝ: 'a', // Turned e, used for schwa
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '\u0671': '\u0627', // Alef wasla to alef
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u06a9': '\u0643', // Keheh to kaf
  '\u0629': '\u0647', // Teh marbuta to heh
  '\u06c1': '\u0647', // Heh goal to heh
  '\u06be': '\u0647', // Heh doachashmee to heh
};

/** Combining marks, format characters, apostrophes, ayn and hamza signs, and the tatweel. */
const IGNORED_PATTERN = /[\p{M}\p{Cf}'`\u2018\u2019\u02b9-\u02bf\u0640]/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;
const NON_ASCII_PATTERN = /[^ -~]/g;

/**
 * Returns `text` as lowercase words separated by single spaces, without accents, Arabic marks or
 * punctuation. Apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(NON_ASCII_PATTERN, (character) => LETTER_REPLACEMENTS[character] ?? character)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}
