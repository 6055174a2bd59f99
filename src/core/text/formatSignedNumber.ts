/** Returns `+2`, `−2` or `0`. The leading mark keeps the sign first inside right-to-left text. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `\u200E${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
