import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  findNextUnfinishedIndex,
  hasSkippedDhikr,
  type DhikrCounts,
} from '../../../core/adhkar/adhkarProgress';
import type { AdhkarListKey } from '../../../core/adhkar/dhikrCountSchema';
import type { Dhikr } from '../../../data/content/adhkar/Dhikr';
import { changeDhikrCount } from '../../../domain/adhkar/changeDhikrCount';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footnote } from '../../components/Section';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { DhikrCard } from './DhikrCard';

/** A card is about as tall as the screen, so this renders at most one ahead. */
const DRAW_DISTANCE = 200;

interface DhikrListProps {
  listKey: AdhkarListKey;
  adhkar: Dhikr[];
  counts: DhikrCounts;
}

/** Opens at the first unfinished dhikr. Remount it for another `listKey`. */
export function DhikrList({ listKey, adhkar, counts }: DhikrListProps): ReactElement {
  const { t } = useFormatters();
  const changeCount = useDomainAction(changeDhikrCount);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Dhikr>>(null);
  const firstUnfinishedIndex = findNextUnfinishedIndex(adhkar, counts);
  // The earlier cards are omitted, because FlashList misplaces `initialScrollIndex` among tall ones.
  const [startIndex, setStartIndex] = useState(Math.max(0, firstUnfinishedIndex));
  const shownAdhkar = adhkar.slice(startIndex);

  // Read through a ref, so that a tap renders only the card whose count changed.
  const countsRef = useRef(counts);
  useLayoutEffect(() => {
    countsRef.current = counts;
  }, [counts]);

  const handleChangeCount = useCallback(
    (dhikr: Dhikr, delta: 1 | -1) => changeCount(listKey, dhikr, delta),
    [changeCount, listKey],
  );

  const scrollToNext = useCallback(
    (previousIndex: number) => {
      const index = findNextUnfinishedIndex(adhkar, countsRef.current, previousIndex);
      const animated = !isMotionReduced;
      if (index === -1) listRef.current?.scrollToEnd({ animated });
      else void listRef.current?.scrollToIndex({ index: index - startIndex, animated });
    },
    [adhkar, isMotionReduced, startIndex],
  );

  return (
    <FlashList
      key={startIndex}
      ref={listRef}
      data={shownAdhkar}
      drawDistance={DRAW_DISTANCE}
      extraData={counts}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <DhikrCard
          dhikr={item}
          index={startIndex + index}
          count={Math.min(counts[item.id] ?? 0, item.repeat)}
          onChangeCount={handleChangeCount}
          onFinish={scrollToNext}
        />
      )}
      ListHeaderComponent={
        startIndex > 0 ? (
          <Button
            variant="text"
            icon="chevron-up"
            label={t('adhkar.showEarlier', { total: startIndex })}
            onPress={() => setStartIndex(0)}
          />
        ) : (
          <View className="px-4 pb-2">
            <Footnote>{t('adhkar.hint')}</Footnote>
          </View>
        )
      }
      ListFooterComponent={
        <View className="gap-3 px-4 pb-6">
          {firstUnfinishedIndex === -1 && (
            <Notice icon="check" tone="primary" message={t(`adhkar.finished.${listKey.session}`)} />
          )}
          {hasSkippedDhikr(adhkar, counts) && (
            <Button
              variant="tonal"
              icon="arrow-up"
              label={t('adhkar.goToSkipped')}
              onPress={() => scrollToNext(-1)}
            />
          )}
          <Footnote>{t('adhkar.note')}</Footnote>
        </View>
      }
    />
  );
}
