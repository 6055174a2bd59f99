import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { AyahReference } from '../../../core/quran/ayahReference';
import { createExcerpt } from '../../../core/quran/createExcerpt';
import { hasArabicScript } from '../../../core/quran/splitSearchWords';
import { loadArabicTexts, loadTranslationTexts } from '../../../data/content/loadSurah';
import { formatPosition } from '../../../domain/quran/formatSurahName';
import { ArabicText } from '../../components/ArabicText';
import { Badge } from '../../components/Badge';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { TEXT_VARIANTS } from '../../theme/typography';
import { TranslationText } from './TranslationText';
import { useOpenReader } from './useOpenReader';

const EXCERPT_WORD_COUNTS = { arabic: 14, translation: 20 };

interface AyahPreviewProps extends AyahReference {
  /** The words that found this ayah. Without it, only the beginning of the ayah is shown. */
  query?: string;
}

/** An ayah in a list of search results or bookmarks. It opens the reader there. */
export const AyahPreview = memo(function AyahPreview({
  surah,
  ayah,
  query,
}: AyahPreviewProps): ReactElement {
  const { language } = useFormatters();
  const { translationId } = useSettings();
  const openReader = useOpenReader();
  const isExcerpt = query === undefined;
  const arabic = isExcerpt || hasArabicScript(query) ? loadArabicTexts(surah)[ayah - 1] : undefined;
  const translation = loadTranslationTexts(surah, translationId)[ayah - 1];
  return (
    <Pressable
      role="button"
      onPress={() => openReader({ surah, ayah })}
      className="gap-2 p-4 active:bg-surface-muted"
    >
      <Badge label={formatPosition({ surah, ayah }, language)} />
      {arabic !== undefined && (
        <ArabicText fontSize={TEXT_VARIANTS.headline.fontSize}>
          {isExcerpt ? createExcerpt(arabic, EXCERPT_WORD_COUNTS.arabic) : arabic}
        </ArabicText>
      )}
      {translation !== undefined && (
        <TranslationText
          text={
            isExcerpt ? createExcerpt(translation, EXCERPT_WORD_COUNTS.translation) : translation
          }
          query={query}
        />
      )}
    </Pressable>
  );
});
