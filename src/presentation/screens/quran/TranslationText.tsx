import type { ReactElement } from 'react';

import { splitHighlights } from '../../../core/quran/splitHighlights';
import { LanguageView } from '../../components/LanguageView';
import { Text } from '../../components/Text';
import { useSettings } from '../../hooks/useSettings';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../theme/typography';

const SCRIPT_STYLES = {
  en: { direction: 'ltr', fonts: FONT_FAMILIES.en, sizeFactor: 1, lineHeightFactor: 1.55 },
  ur: { direction: 'rtl', fonts: FONT_FAMILIES.ar, sizeFactor: 1.1, lineHeightFactor: 1.9 },
} as const;

interface TranslationTextProps {
  text: string;
  scale?: number;
  /** A search query whose words are emphasised. */
  query?: string;
}

/** Text of the chosen translation, in that language's direction whatever the interface's is. */
export function TranslationText({ text, scale = 1, query }: TranslationTextProps): ReactElement {
  const language = useSettings().translationId.startsWith('ur-') ? 'ur' : 'en';
  const { direction, fonts, sizeFactor, lineHeightFactor } = SCRIPT_STYLES[language];
  const fontSize = Math.round(TEXT_VARIANTS.rowTitle.fontSize * sizeFactor * scale);
  const style = { fontSize, lineHeight: Math.round(fontSize * lineHeightFactor) };
  return (
    <LanguageView language={language}>
      <Text
        color="textSecondary"
        accessibilityLanguage={language}
        style={[style, { fontFamily: fonts.regular, writingDirection: direction }]}
      >
        {query === undefined
          ? text
          : splitHighlights(text, query).map((segment, index) =>
              segment.isHighlighted ? (
                <Text
                  key={index}
                  color="primary"
                  style={[style, { fontFamily: fonts.bold, writingDirection: direction }]}
                >
                  {segment.text}
                </Text>
              ) : (
                segment.text
              ),
            )}
      </Text>
    </LanguageView>
  );
}
