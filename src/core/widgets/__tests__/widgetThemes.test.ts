import { calculateContrastRatio } from '../../../../test/calculateContrastRatio';
import { listWidgetThemes, resolveWidgetTheme, WIDGET_PALETTES } from '../widgetThemes';

it('offers three free themes, and four more to supporters', () => {
  expect([listWidgetThemes(false).length, listWidgetThemes(true).length]).toEqual([3, 7]);
});

it.each([
  ['night', false, 'night'],
  ['ocean', true, 'ocean'],
  ['ocean', false, 'garden'],
  ['constructor', true, 'garden'],
  ['', false, 'garden'],
])('resolves "%s" with supporter %s to %s', (widgetTheme, supporter, expected) => {
  expect(resolveWidgetTheme({ widgetTheme, supporter })).toBe(expected);
});

// The text on the accent fill is `gradientEnd`, so the accent's ratios cover it too.
describe.each(Object.entries(WIDGET_PALETTES))('%s', (_theme, palette) => {
  it.each(['text', 'textSecondary', 'accent'] as const)(
    'has a contrast of 4.5 for %s at both ends',
    (token) => {
      expect(calculateContrastRatio(palette[token], palette.gradientStart)).toBeGreaterThanOrEqual(
        4.5,
      );
      expect(calculateContrastRatio(palette[token], palette.gradientEnd)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
