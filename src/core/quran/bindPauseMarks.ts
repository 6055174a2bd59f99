/** A space before a pause mark or the sajdah sign. */
const SPACE_BEFORE_SIGN_PATTERN = / (?=[\u06d6-\u06dc\u06e9])/g;

/**
 * Makes the space before each sign non-breaking. A line break there would move the sign away from
 * the word that it belongs to, and Chromium then draws it on both lines.
 */
export function bindPauseMarks(text: string): string {
  return text.replace(SPACE_BEFORE_SIGN_PATTERN, '\u00a0');
}
