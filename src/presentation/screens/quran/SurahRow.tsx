import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getReadAyahCount } from '../../../core/quran/quranProgress';
import { quranProgressDocument } from '../../../data/collections/quran';
import { getSurah } from '../../../data/content/getSurah';
import { formatSurahName } from '../../../domain/quran/formatSurahName';
import { ArabicText } from '../../components/ArabicText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { TEXT_VARIANTS } from '../../theme/typography';
import { NumberedRow } from './NumberedRow';
import { useOpenReader } from './useOpenReader';

function SurahProgress({
  readCount,
  ayahCount,
}: Record<'readCount' | 'ayahCount', number>): ReactElement {
  const { t } = useFormatters();
  const isComplete = readCount === ayahCount;
  return (
    <View className="flex-row items-center gap-2 pt-0.5">
      {isComplete ? (
        <Icon source="circle-check" size={12} color="primary" />
      ) : (
        <ProgressBar fraction={readCount / ayahCount} className="w-12" />
      )}
      <Text variant="caption" weight="semibold" color="primary" className="shrink">
        {isComplete
          ? t('quran.list.fullyRead')
          : t('quran.list.partlyRead', { readCount, ayahCount })}
      </Text>
    </View>
  );
}

export const SurahRow = memo(function SurahRow({ surah }: { surah: number }): ReactElement {
  const { t, language } = useFormatters();
  const openReader = useOpenReader();
  const isCompact = useIsCompactLayout();
  const readCount = getReadAyahCount(useDocument(quranProgressDocument), surah);
  const { arabicName, meaning, ayahCount, revelationPlace } = getSurah(surah);
  const description = language === 'ar' ? t(`quran.revelationPlaces.${revelationPlace}`) : meaning;
  // The title of the Arabic interface is already the Arabic name.
  const arabicNameText = language !== 'ar' && (
    <ArabicText color="primary" fontSize={TEXT_VARIANTS.headline.fontSize}>
      {arabicName}
    </ArabicText>
  );
  return (
    <NumberedRow
      number={surah}
      title={formatSurahName(surah, language)}
      subtitle={`${description} · ${t('quran.ayahCount', { count: ayahCount })}`}
      trailing={!isCompact && arabicNameText}
      onPress={() => openReader({ surah })}
    >
      {readCount > 0 && <SurahProgress readCount={readCount} ayahCount={ayahCount} />}
      {isCompact && arabicNameText}
    </NumberedRow>
  );
});
