import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { TOTAL_AYAH_COUNT } from '../../../core/quran/ayahReference';
import { EMPTY_PROGRESS, getSavedPosition } from '../../../core/quran/quranProgress';
import { quranProgressDocument } from '../../../data/collections/quran';
import { formatPosition, formatSurahName } from '../../../domain/quran/formatSurahName';
import { replaceProgress } from '../../../domain/quran/progress';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenReader } from './useOpenReader';

function ReadingTotal({ ayahsRead }: { ayahsRead: number }): ReactElement {
  const { t, formatInteger } = useFormatters();
  const saveProgress = useDomainAction(replaceProgress);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 px-4 py-1">
      <View className="grow gap-1.5 py-2">
        <Text variant="caption" color="textSecondary">
          {t('quran.progress.total', {
            readCount: formatInteger(ayahsRead),
            ayahCount: formatInteger(TOTAL_AYAH_COUNT),
          })}
        </Text>
        <ProgressBar fraction={ayahsRead / TOTAL_AYAH_COUNT} />
      </View>
      <Button
        variant="text"
        label={t('quran.progress.restart')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('quran.progress.restartTitle')}
          message={t('quran.progress.restartMessage')}
          confirmLabel={t('quran.progress.restartConfirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            void saveProgress(EMPTY_PROGRESS);
          }}
        />
      )}
    </View>
  );
}

/** Opens the saved position, or the first surah if there is none. */
export function ContinueCard(): ReactElement {
  const { t, language } = useFormatters();
  const openReader = useOpenReader();
  const progress = useDocument(quranProgressDocument);
  const position = getSavedPosition(progress);
  return (
    <ListCard>
      <Pressable
        role="button"
        onPress={() => openReader(position ?? { surah: 1 })}
        className="flex-row items-center gap-3 bg-primary-container p-4 active:opacity-70"
      >
        <View className="flex-1 gap-1">
          <Text variant="sectionLabel" color="primary">
            {t(position ? 'quran.progress.continue' : 'quran.progress.begin')}
          </Text>
          <Text variant="headline">
            {position ? formatPosition(position, language) : formatSurahName(1, language)}
          </Text>
          {!position && (
            <Text variant="caption" color="textSecondary">
              {t('quran.progress.hint')}
            </Text>
          )}
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
          <Icon source="arrow-right" color="onPrimary" />
        </View>
      </Pressable>
      {progress.ayahsRead > 0 && <ReadingTotal ayahsRead={progress.ayahsRead} />}
    </ListCard>
  );
}
