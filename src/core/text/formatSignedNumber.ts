/** Returns `+2`, `−2` or `0`. The isolate marks keep the sign first inside right-to-left text. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `\u2066${value > 0 ? '+' : '−'}${Math.abs(value)}\u2069`;
}
