import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AyahReference } from '../../../core/quran/ayahReference';
import { loadQuranMetadata } from '../../../data/content/quranMetadata';
import { formatPosition } from '../../../domain/quran/formatSurahName';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../hooks/useFormatters';
import { ContinueCard } from './ContinueCard';
import { NumberedRow } from './NumberedRow';
import { SurahRow } from './SurahRow';
import { useOpenReader } from './useOpenReader';

const DRAW_DISTANCE = 150;
/** FlashList's default batch of two rows takes four measuring passes to fill the screen. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };
const LIST_KINDS = ['surahs', 'juz'] as const;

type ListKind = (typeof LIST_KINDS)[number];
type BrowseItem =
  { kind: 'surahs'; number: number } | { kind: 'juz'; number: number; start: AyahReference };

function listItems(kind: ListKind): BrowseItem[] {
  const { surahs, juzStarts } = loadQuranMetadata();
  return kind === 'surahs'
    ? surahs.map((_, index) => ({ kind, number: index + 1 }))
    : juzStarts.map((start, index) => ({ kind, number: index + 1, start }));
}

function JuzRow({ juz, start }: { juz: number; start: AyahReference }): ReactElement {
  const { t, language } = useFormatters();
  const openReader = useOpenReader();
  return (
    <NumberedRow
      number={juz}
      title={t('quran.juzNumber', { juz })}
      subtitle={t('quran.list.juzStart', { position: formatPosition(start, language) })}
      onPress={() => openReader(start)}
    />
  );
}

function renderItem({ item }: { item: BrowseItem }): ReactElement {
  if (item.kind === 'surahs') return <SurahRow surah={item.number} />;
  return <JuzRow juz={item.number} start={item.start} />;
}

export const BrowseList = memo(function BrowseList(): ReactElement {
  const { t } = useFormatters();
  const [kind, setKind] = useState<ListKind>('surahs');
  const items = useMemo(() => listItems(kind), [kind]);
  return (
    <FlashList
      data={items}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      renderItem={renderItem}
      keyExtractor={(item) => `${item.kind}-${item.number}`}
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-1">
          <ContinueCard />
          <SegmentedControl
            label={t('quran.list.label')}
            options={LIST_KINDS.map((value) => ({ value, label: t(`quran.list.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </View>
      }
    />
  );
});
