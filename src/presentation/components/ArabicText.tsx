import type { ReactElement } from 'react';

import { bindPauseMarks } from '../../core/quran/bindPauseMarks';
import { QURAN_FONT } from '../theme/typography';
import { LanguageView } from './LanguageView';
import { Text, type TextProps } from './Text';

interface ArabicTextProps extends Pick<TextProps, 'color' | 'numberOfLines' | 'selectable'> {
  children: string;
  fontSize?: number;
  isCentered?: boolean;
}

/** Quran and adhkar text in Amiri Quran. It is right-aligned in both layout directions. */
export function ArabicText({
  fontSize = QURAN_FONT.size,
  isCentered = false,
  children,
  ...props
}: ArabicTextProps): ReactElement {
  return (
    <LanguageView language="ar">
      <Text
        {...props}
        accessibilityLanguage="ar"
        align={isCentered ? 'center' : 'start'}
        style={{
          fontFamily: QURAN_FONT.family,
          fontSize,
          lineHeight: Math.round(fontSize * QURAN_FONT.lineHeightFactor),
          writingDirection: 'rtl',
        }}
      >
        {bindPauseMarks(children)}
      </Text>
    </LanguageView>
  );
}
