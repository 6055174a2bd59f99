import { calculateContrastRatio } from '../../../../test/calculateContrastRatio';
import { COLORS } from '../colors';

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'primary',
  'accent',
  'danger',
  'categoryWork',
  'categoryRest',
  'categoryFamily',
];
const BACKGROUND_TOKENS = [
  'background',
  'surface',
  'surfaceMuted',
  'primaryContainer',
  'accentContainer',
];
const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each(Object.entries(COLORS))('%s colors', (_colorScheme, colors) => {
  it('gives every text pair a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => calculateContrastRatio(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it.each(['background', 'surface'])('gives a control edge on %s a contrast of 3', (token) => {
    expect(calculateContrastRatio(colors.outline, colors[token])).toBeGreaterThanOrEqual(3);
  });
});
