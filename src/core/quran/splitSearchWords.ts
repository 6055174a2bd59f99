import { normalizeSearchText } from '../text/normalizeSearchText';

/**
 * Spellings that differ between the searched text and ordinary writing, after normalisation.
 * Dropping every alef instead would merge unrelated words.
 */
const SPELLING_REPLACEMENTS: Record<string, string> = {
  رحمان: 'رحمن',
  ذالك: 'ذلك',
  هاذ: 'هذ',
  لاكن: 'لكن',
  الاهل: 'الاهل', // Precedes the next key, which must not match inside this word.
  الاه: 'اله',
  سماوات: 'سموات',
  اولايك: 'اوليك',
  هاولاء: 'هولاء',
  هاكذا: 'هكذا',
  داوود: 'داود',
  مسيول: 'مسوول',
  ءو: 'وو',
};
const SPELLING_PATTERN = new RegExp(Object.keys(SPELLING_REPLACEMENTS).join('|'), 'g');
/** Unicode classes the small waw and small yeh as letters, but they are pronunciation marks. */
const SMALL_LETTER_PATTERN = /[\u06e5\u06e6]/g;
/** The text spells "hundred" with a silent alef. After normalisation it would match other words. */
const HUNDRED_PATTERN = /(?<=(?:^|\s)[وفبل]?)مئ(?=[ةهت])/g;

export function hasArabicScript(text: string): boolean {
  return /[\u0621-\u06d3]/.test(text);
}

/** Returns the words of `text` in the form that both the index and a query use. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text.replace(SMALL_LETTER_PATTERN, '').replace(HUNDRED_PATTERN, 'مائ'))
    .replace(SPELLING_PATTERN, (spelling) => SPELLING_REPLACEMENTS[spelling] ?? spelling)
    .split(' ')
    .filter((word) => word !== '');
}
