import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import {
  formatReference,
  getAyahCount,
  type AyahReference,
} from '../../../core/quran/ayahReference';
import { hasArabicScript } from '../../../core/quran/splitSearchWords';
import { formatSurahName } from '../../../domain/quran/formatSurahName';
import { resolveSearchQuery } from '../../../domain/quran/resolveSearchQuery';
import { Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { AyahPreview } from './AyahPreview';
import { SurahRow } from './SurahRow';
import { TranslationSheet } from './TranslationOptions';

/**
 * Most result lists are replaced by the next keystroke, so few rows are rendered ahead. FlatList
 * paints its first batch in one pass, where FlashList measures and renders several times.
 */
const BATCH_ROW_COUNT = 4;
const WINDOW_VIEWPORT_COUNT = 5;

type ResultItem =
  | { kind: 'notice'; message: string }
  | { kind: 'surah'; surah: number }
  | { kind: 'heading'; title: string }
  | { kind: 'ayah'; reference: AyahReference; query?: string };

function useResultItems(query: string): ResultItem[] {
  const { t, language } = useFormatters();
  const { translationId } = useSettings();
  return useMemo(() => {
    const { surahs, ayahs, isOutOfRange, isTextSearch } = resolveSearchQuery(query, translationId);
    const items = surahs.map((surah): ResultItem => ({ kind: 'surah', surah }));
    if (isOutOfRange) {
      const [surah] = surahs;
      const message =
        surah === undefined
          ? t('quran.search.surahOutOfRange')
          : t('quran.search.ayahOutOfRange', {
              name: formatSurahName(surah, language),
              ayahs: t('quran.ayahCount', { count: getAyahCount(surah) }),
            });
      items.unshift({ kind: 'notice', message });
    }
    if (ayahs.length > 0) {
      items.push({ kind: 'heading', title: t('quran.ayahCount', { count: ayahs.length }) });
    }
    return items.concat(
      ayahs.map((reference) => ({
        kind: 'ayah',
        reference,
        query: isTextSearch ? query : undefined,
      })),
    );
  }, [query, translationId, t, language]);
}

function getItemKey(item: ResultItem): string {
  if (item.kind === 'ayah') return formatReference(item.reference);
  return item.kind === 'surah' ? String(item.surah) : item.kind;
}

function renderItem({ item }: { item: ResultItem }): ReactElement {
  switch (item.kind) {
    case 'notice':
      return (
        <View className="px-4 pb-1">
          <Notice message={item.message} />
        </View>
      );
    case 'surah':
      return <SurahRow surah={item.surah} />;
    case 'heading':
      return (
        <Text role="heading" variant="sectionLabel" color="textSecondary" className="px-4 pt-3">
          {item.title}
        </Text>
      );
    case 'ayah':
      return (
        <>
          <AyahPreview {...item.reference} query={item.query} />
          <Divider />
        </>
      );
  }
}

export const SearchResultList = memo(function SearchResultList({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useFormatters();
  const { translationId } = useSettings();
  const items = useResultItems(query);
  const [isChoosingTranslation, setIsChoosingTranslation] = useState(false);
  const needsTranslation = !hasArabicScript(query) && !translationId.startsWith('en-');
  const translationAction = {
    label: t('quran.translation.choose'),
    onPress: () => setIsChoosingTranslation(true),
  };
  return (
    <>
      {items.length > 0 ? (
        <FlatList
          // A new list starts at the top and renders only the rows that are visible.
          key={query}
          data={items}
          initialNumToRender={BATCH_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          windowSize={WINDOW_VIEWPORT_COUNT}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="magnifying-glass"
            tone="neutral"
            title={t('quran.search.emptyTitle')}
            message={t(`quran.search.${needsTranslation ? 'needsTranslation' : 'emptyMessage'}`)}
            action={needsTranslation ? translationAction : undefined}
          />
        </ScrollView>
      )}
      {isChoosingTranslation && (
        <TranslationSheet onClose={() => setIsChoosingTranslation(false)} />
      )}
    </>
  );
});
