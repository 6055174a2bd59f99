import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatReference,
  isSameReference,
  type AyahReference,
} from '../../../core/quran/ayahReference';
import type { AyahText } from '../../../data/content/loadSurah';
import { loadQuranMetadata } from '../../../data/content/quranMetadata';
import { ArabicText } from '../../components/ArabicText';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { QURAN_FONT } from '../../theme/typography';
import { AyahActions } from './AyahActions';
import { TranslationText } from './TranslationText';

interface AyahRowProps extends AyahReference, AyahText {
  textScale: number;
  /** True for the saved position. */
  isMarked: boolean;
  /** True for the ayah that the reader was opened at, which near the end cannot reach the top. */
  isTarget: boolean;
}

export const AyahRow = memo(function AyahRow({
  surah,
  ayah,
  arabic,
  translation,
  textScale,
  isMarked,
  isTarget,
}: AyahRowProps): ReactElement {
  const { t } = useFormatters();
  const reference = { surah, ayah };
  const { juzStarts, sajdahs } = loadQuranMetadata();
  const startedJuz = juzStarts.findIndex((start) => isSameReference(start, reference)) + 1;
  const hasSajdah = sajdahs.some((sajdah) => isSameReference(sajdah, reference));
  const pillClassName = isMarked ? 'bg-surface' : 'bg-surface-muted';
  return (
    <View className={`px-4 ${isMarked ? 'bg-primary-container' : 'bg-surface'}`}>
      <View className="gap-2 border-b border-border pb-4 pt-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className={`rounded-full px-3 py-1 ${isTarget ? 'bg-primary' : pillClassName}`}>
            <Text
              variant="caption"
              weight="semibold"
              color={isTarget ? 'onPrimary' : 'textSecondary'}
              isTabular
            >
              {formatReference(reference)}
            </Text>
          </View>
          {startedJuz > 0 && (
            <Badge tone="accent" label={t('quran.juzNumber', { juz: startedJuz })} />
          )}
          {hasSajdah && (
            <Badge tone="accent" icon="person-praying" label={t('quran.reader.sajdah')} />
          )}
          <AyahActions reference={reference} isMarked={isMarked} />
        </View>
        <ArabicText fontSize={Math.round(QURAN_FONT.size * textScale)}>{arabic}</ArabicText>
        {translation !== '' && <TranslationText text={translation} scale={textScale} />}
      </View>
    </View>
  );
});
