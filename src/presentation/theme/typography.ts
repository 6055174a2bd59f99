import type { Language } from '../../core/i18n/languages';

export type FontWeight = 'regular' | 'semibold' | 'bold' | 'extrabold';

export const TEXT_VARIANTS = {
  numeral: { fontSize: 64, lineHeight: 72, weight: 'extrabold' },
  display: { fontSize: 48, lineHeight: 56, weight: 'extrabold' },
  tabTitle: { fontSize: 28, lineHeight: 36, weight: 'extrabold' },
  headline: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  screenTitle: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  time: { fontSize: 14, lineHeight: 20, weight: 'bold' },
  timeSmall: { fontSize: 12, lineHeight: 18, weight: 'bold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  sectionLabel: { fontSize: 12, lineHeight: 16, weight: 'bold' },
  small: { fontSize: 11, lineHeight: 16, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Headers do not scroll, so at full scale they would leave little room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** Android cannot select a weight of a font loaded at run time, so each weight is a family. */
export const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
  en: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
  },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
    extrabold: 'IBMPlexSansArabic_700Bold',
  },
};

/** Arabic letters reach further above and below the baseline than Latin ones. */
export const LINE_HEIGHT_FACTORS: Record<Language, number> = { en: 1, ar: 1.15 };

export const QURAN_FONT = { family: 'AmiriQuran_400Regular', size: 28, lineHeightFactor: 2.4 };
