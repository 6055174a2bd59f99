import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { PhraseId } from '../../../core/tasbih/tasbihSchema';
import { TASBIH_PHRASES } from '../../../data/content/tasbihPhrases';
import { ArabicText } from '../../components/ArabicText';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_FONT_SCALE, QURAN_FONT } from '../../theme/typography';

/** Below this window height, divided by the font scale, the ring needs the room. */
const MIN_REGULAR_HEIGHT = 660;
const REGULAR_FONT_SIZE = 34;

interface PhraseHeadingProps {
  /** Null shows `label`. */
  phraseId: PhraseId | null;
  label: string;
}

export const PhraseHeading = memo(function PhraseHeading({
  phraseId,
  label,
}: PhraseHeadingProps): ReactElement {
  const { t, language } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  const arabicFontSize = height < MIN_REGULAR_HEIGHT ? QURAN_FONT.size : REGULAR_FONT_SIZE;
  if (!phraseId) {
    return (
      <Text
        isUserText
        variant={isShort ? 'rowTitle' : 'headline'}
        align="center"
        numberOfLines={isShort ? 3 : 4}
      >
        {label}
      </Text>
    );
  }
  const { arabic, meaning } = TASBIH_PHRASES[phraseId];
  const isTranslated = language !== 'ar';
  return (
    <View>
      {/* The phrase is already large, so the system's font scale is divided out. */}
      <ArabicText isCentered fontSize={arabicFontSize / Math.min(fontScale, MAX_FONT_SCALE)}>
        {arabic}
      </ArabicText>
      {isTranslated && (
        <Text variant="rowTitle" align="center">
          {t(`tasbih.presets.${phraseId}`)}
        </Text>
      )}
      {isTranslated && !isShort && (
        <Text variant="caption" color="textSecondary" align="center">
          {meaning}
        </Text>
      )}
    </View>
  );
});
