import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Dhikr } from '../../../data/content/adhkar/Dhikr';
import { loadPassage } from '../../../data/content/adhkar/loadPassage';
import { ArabicText } from '../../components/ArabicText';
import { useSettings } from '../../hooks/useSettings';
import { LatinText } from './LatinText';
import { useAdhkarDisplay } from './useAdhkarDisplay';

const OPENING_SCALE = 0.8;

/** Memoised, so that a count does not lay out the text again. */
export const DhikrText = memo(function DhikrText({ dhikr }: { dhikr: Dhikr }): ReactElement {
  const { fontSize, showsTransliteration, showsMeaning } = useAdhkarDisplay();
  const chosenId = useSettings().translationId;
  // Every other meaning in the list is English, so a passage's is too.
  const translationId = chosenId.startsWith('en-') ? chosenId : 'en-pickthall';
  const { opening, arabic, transliteration, meaning } = useMemo(
    () =>
      'passage' in dhikr
        ? loadPassage(dhikr.passage, showsMeaning ? translationId : 'none')
        : { ...dhikr.wording, opening: undefined },
    [dhikr, showsMeaning, translationId],
  );
  return (
    <View className="gap-2">
      <View>
        {opening && (
          <ArabicText isCentered color="primary" fontSize={fontSize * OPENING_SCALE}>
            {opening}
          </ArabicText>
        )}
        <ArabicText fontSize={fontSize}>{arabic}</ArabicText>
      </View>
      {showsTransliteration && <LatinText color="textSecondary">{transliteration}</LatinText>}
      {showsMeaning && <LatinText>{meaning}</LatinText>}
    </View>
  );
});
