import type { ReactElement, ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { isRtlLanguage } from '../../core/i18n/languages';
import { useLanguage } from '../hooks/useFormatters';
import type { ColorToken } from '../theme/colors';
import { COLOR_TEXT_STYLES, LANGUAGE_TEXT_STYLES, TEXT_STYLES } from '../theme/textStyles';
import { useTheme } from '../theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
  /** Gives digits equal widths, for times and counters. */
  isTabular?: boolean;
  /** The user's own words, which take their direction from their first letter. */
  isUserText?: boolean;
}

const LATIN_BEFORE_ARABIC_PATTERN = /^[^\u0600-\u06FF]*[A-Za-z].*[\u0600-\u06FF]/;
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Android ignores `writingDirection`, and takes a paragraph's direction from its first letter. */
function forceRtlParagraph(children: ReactNode): ReactNode {
  const needsMark =
    Platform.OS === 'android' &&
    typeof children === 'string' &&
    LATIN_BEFORE_ARABIC_PATTERN.test(children);
  return needsMark ? `${RIGHT_TO_LEFT_MARK}${children}` : children;
}

/** All interface text. Use `className` for layout only. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  isTabular = false,
  isUserText = false,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const isRtl = isRtlLanguage(language);
  const { variants, weights } = LANGUAGE_TEXT_STYLES[language];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        COLOR_TEXT_STYLES[colorScheme][color],
        variants[variant],
        weights[weight ?? TEXT_VARIANTS[variant].weight],
        TEXT_STYLES[align],
        !isUserText && TEXT_STYLES[isRtl ? 'rtl' : 'ltr'],
        isTabular && TEXT_STYLES.tabular,
        style,
      ]}
    >
      {isRtl && !isUserText ? forceRtlParagraph(children) : children}
    </NativeText>
  );
}
