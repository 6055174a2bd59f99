import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { quranProgressDocument, readerPreferencesDocument } from '../../../data/collections/quran';
import { loadSurah } from '../../../data/content/loadSurah';
import { Footnote } from '../../components/Section';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { AdjacentSurahs } from './AdjacentSurahs';
import { AyahRow } from './AyahRow';
import { BasmalaHeader } from './BasmalaHeader';
import { useAnchoredList } from './useAnchoredList';

/** The basmala is the first ayah of surah 1, and surah 9 has none. */
const SURAHS_WITHOUT_BASMALA_HEADER = [1, 9];
/** Shaping Quranic text is slow, so little of it is rendered outside the viewport. */
const DRAW_DISTANCE = 200;

interface AyahListProps {
  surah: number;
  /** Read on mount only. */
  targetAyah?: number;
  onOpenSurah: (surah: number) => void;
}

export function AyahList({ surah, targetAyah, onOpenSurah }: AyahListProps): ReactElement {
  const { t } = useFormatters();
  const { translationId } = useSettings();
  const { textScalePercent } = useDocument(readerPreferencesDocument);
  const { lastSurah, lastAyah } = useDocument(quranProgressDocument);
  const { ayahs } = useMemo(() => loadSurah(surah, translationId), [surah, translationId]);
  const { listKey, listProps } = useAnchoredList(
    ayahs,
    (targetAyah ?? 1) - 1,
    `${translationId}/${textScalePercent}`,
  );
  return (
    <FlashList
      key={listKey}
      {...listProps}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <AyahRow
          {...item}
          surah={surah}
          ayah={index + 1}
          textScale={textScalePercent / 100}
          isMarked={surah === lastSurah && index + 1 === lastAyah}
          isTarget={index + 1 === targetAyah}
        />
      )}
      ListHeaderComponent={SURAHS_WITHOUT_BASMALA_HEADER.includes(surah) ? null : BasmalaHeader}
      ListFooterComponent={
        <View className="gap-3 p-4">
          <AdjacentSurahs surah={surah} onOpenSurah={onOpenSurah} />
          <View>
            <Footnote>{t('quran.reader.source')}</Footnote>
            {translationId !== 'none' && (
              <Footnote>{t(`quran.translation.credits.${translationId}`)}</Footnote>
            )}
          </View>
        </View>
      }
    />
  );
}
