import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';

/** Keeps the last pixels of the row above from counting as the first visible row. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 100 };
const MAX_ALIGNMENT_ATTEMPT_COUNT = 4;
const HIDDEN_STYLE = { opacity: 0 };

interface AnchoredList<Item> {
  listKey: string;
  listProps: Omit<FlashListProps<Item>, 'renderItem'> & {
    ref: RefObject<FlashListRef<Item> | null>;
  };
}

function getRowOffset<Item>(list: FlashListRef<Item>, index: number): number {
  return (list.getLayout(index)?.y ?? 0) + list.getFirstItemOffset();
}

/** Unlike `scrollToIndex`, this also scrolls into the footer, which the last rows need. */
function scrollToRow<Item>(list: FlashListRef<Item>, index: number): void {
  list.scrollToOffset({ offset: getRowOffset(list, index), animated: false });
}

/**
 * FlashList estimates the heights above a row, and does not compensate for their measurement
 * during a programmatic scroll. The scroll is repeated until the row's offset stops changing.
 */
async function alignRow<Item>(
  list: FlashListRef<Item>,
  index: number,
  isCancelled: () => boolean,
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_ALIGNMENT_ATTEMPT_COUNT; attemptCount += 1) {
    const previousOffset = getRowOffset(list, index);
    const pendingScroll = list.scrollToIndex({ index, animated: false });
    scrollToRow(list, index);
    await pendingScroll;
    if (isCancelled()) return;
    scrollToRow(list, index);
    if (getRowOffset(list, index) === previousOffset) return;
  }
}

/**
 * Starts a list with the row at `initialIndex` at its top. A change of `layoutKey` invalidates
 * every measured height, so the list is mounted again at the row that was first visible.
 */
export function useAnchoredList<Item>(
  items: Item[],
  initialIndex: number,
  layoutKey: string,
): AnchoredList<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const isAligning = useRef(false);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [anchor, setAnchor] = useState({ layoutKey, index: initialIndex, isLoaded: false });
  if (anchor.layoutKey !== layoutKey)
    setAnchor({ layoutKey, index: visibleIndex, isLoaded: false });
  const { index, isLoaded } = anchor;

  // For `initialScrollIndex`, FlashList 2.3 recomputes the offsets up to that row only. Later rows
  // keep smaller offsets, and it renders the wrong ones. They are appended after the first layout.
  const isPartial = index > 0 && !isLoaded;
  const data = useMemo(
    () => (isPartial ? items.slice(0, index + 1) : items),
    [items, index, isPartial],
  );

  useEffect(() => {
    // Row 0 needs no scroll: it is shown with the list's header above it.
    if (!ref.current || !isLoaded || index === 0) return;
    let isCurrent = true;
    isAligning.current = true;
    void alignRow(ref.current, index, () => !isCurrent || !isAligning.current).then(() => {
      if (isCurrent) isAligning.current = false;
    });
    return () => {
      isCurrent = false;
      isAligning.current = false;
    };
  }, [index, isLoaded]);

  return {
    listKey: anchor.layoutKey,
    listProps: {
      ref,
      data,
      style: isPartial ? HIDDEN_STYLE : undefined,
      initialScrollIndex: index === 0 ? undefined : index,
      onLoad: () => setAnchor((current) => ({ ...current, isLoaded: true })),
      onCommitLayoutEffect() {
        if (ref.current && isAligning.current) scrollToRow(ref.current, index);
      },
      onScrollBeginDrag: () => (isAligning.current = false),
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged({ viewableItems: [firstItem] }) {
        if (isPartial || isAligning.current) return;
        setVisibleIndex((previousIndex) => firstItem?.index ?? previousIndex);
      },
    },
  };
}
