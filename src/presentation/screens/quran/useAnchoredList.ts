import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';

import type { AyahText } from '../../../data/content/loadSurah';

/** Keeps the last pixels of the row above from counting as the first visible row. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 100 };

interface AnchoredList {
  listKey: string;
  listProps: Partial<FlashListProps<AyahText>> & { ref: RefObject<FlashListRef<AyahText> | null> };
}

/**
 * Starts a list with the row at `initialIndex` at its top. A change of `layoutKey` invalidates
 * every measured height, so the list is mounted again at the row that was first visible.
 */
export function useAnchoredList(initialIndex: number, layoutKey: string): AnchoredList {
  const ref = useRef<FlashListRef<AyahText>>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [anchor, setAnchor] = useState({ layoutKey, index: initialIndex });
  if (anchor.layoutKey !== layoutKey) setAnchor({ layoutKey, index: visibleIndex });

  // Row 0 is shown with the list's header above it.
  const index = anchor.index > 0 ? anchor.index : undefined;
  return {
    listKey: anchor.layoutKey,
    listProps: {
      ref,
      initialScrollIndex: index,
      // `initialScrollIndex` uses estimated heights for the rows above, which then get measured.
      onLoad() {
        if (index !== undefined) void ref.current?.scrollToIndex({ index, animated: false });
      },
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: ({ viewableItems: [firstItem] }) =>
        setVisibleIndex((previousIndex) => firstItem?.index ?? previousIndex),
    },
  };
}
