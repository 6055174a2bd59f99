/** Keeps the first `maxWordCount` words. A line limit would cut an ayah in the middle of a word. */
export function createExcerpt(text: string, maxWordCount: number): string {
  const words = text.split(' ');
  return words.length <= maxWordCount ? text : `${words.slice(0, maxWordCount).join(' ')}\u00A0…`;
}
