import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QURAN_FONT } from '../theme/typography';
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
  ...props
}: ArabicTextProps): ReactElement {
  return (
    <View style={{ direction: 'rtl' }}>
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
      />
    </View>
  );
}
