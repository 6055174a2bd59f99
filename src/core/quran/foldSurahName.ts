import { splitSearchWords } from './splitSearchWords';

/** Applied in order. Each merges common transliterations of one sound. */
const FOLDING_RULES: [RegExp, string][] = [
  [/e/g, 'i'],
  [/[ow]/g, 'u'],
  [/q/g, 'k'],
  [/ay/g, 'ai'],
  [/([dt])h/g, '$1'],
  [/([a-z])\1+/g, '$1'],
  [/ah$/, 'a'],
];

/** Returns a key that is equal for spellings such as `Ya-Sin` and `Yaseen`. */
export function foldSurahName(name: string): string {
  return FOLDING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    splitSearchWords(name).join(''),
  );
}
