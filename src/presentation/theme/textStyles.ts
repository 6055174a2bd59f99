import { StyleSheet, type TextStyle } from 'react-native';

import { isRtlLanguage, type Language } from '../../core/i18n/languages';
import { COLORS } from './colors';
import {
  FONT_FAMILIES,
  LINE_HEIGHT_FACTORS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from './typography';

interface LanguageStyles {
  weights: Record<FontWeight, TextStyle>;
  variants: Record<TextVariant, TextStyle>;
}

/** Returns a style sheet with one style for each entry of `tokens`. */
function createStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  createStyle: (token: Token, name: string) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [
    name,
    createStyle(token, name),
  ]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, TextStyle>;
}

function createLanguageStyles(language: Language): LanguageStyles {
  return {
    weights: createStyles(FONT_FAMILIES[language], (fontFamily) => ({ fontFamily })),
    variants: createStyles(TEXT_VARIANTS, ({ fontSize, lineHeight }, variant) => ({
      fontSize,
      lineHeight: Math.round(lineHeight * LINE_HEIGHT_FACTORS[language]),
      // Letter spacing would break the joins between Arabic letters.
      ...(variant === 'sectionLabel' &&
        !isRtlLanguage(language) && { letterSpacing: 0.7, textTransform: 'uppercase' }),
    })),
  };
}

// A screen has about a hundred texts, so their styles are created once and shared.

export const LANGUAGE_TEXT_STYLES: Record<Language, LanguageStyles> = {
  en: createLanguageStyles('en'),
  ar: createLanguageStyles('ar'),
};

export const COLOR_TEXT_STYLES = {
  light: createStyles(COLORS.light, (color) => ({ color })),
  dark: createStyles(COLORS.dark, (color) => ({ color })),
};

export const TEXT_STYLES = StyleSheet.create({
  start: { textAlign: 'start' },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  tabular: { fontVariant: ['tabular-nums'] },
});
