const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;

/** Replaces Arabic-Indic and Persian digits with ASCII digits, and removes direction marks. */
export function normalizeDigits(text: string): string {
  // In both Unicode blocks, the low four bits of a digit's code point are its value.
  return text
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(DIRECTION_MARKS, '');
}

/** Returns null unless `text` is a non-negative whole number. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Accepts a sign and a decimal point or comma, but no grouping. Returns null for other text. */
export function parseDecimalNumber(text: string): number | null {
  const normalizedText = normalizeDigits(text)
    .trim()
    .replace(/^[\u2212\u2013]/, '-')
    .replace(/[,\u066B]/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
