import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import type { ViewFrame } from './dropTargets';

/** A target within this fraction of the window's height is visible without scrolling. */
const VISIBLE_HEIGHT_FRACTION = 0.4;

interface InitialScrollOptions {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  isContentPartial: boolean;
  measureTarget: () => Promise<ViewFrame>;
}

/** Returns the handlers that keep a target at the top until the content is complete. */
export function useInitialScroll({
  scrollRef,
  isContentPartial,
  measureTarget,
}: InitialScrollOptions): {
  onContentSizeChange: () => Promise<void>;
  onScrollBeginDrag: () => void;
} {
  const { height } = useWindowDimensions();
  // Partial content grows above the target, whose first position therefore decides nothing.
  const [minScrollY] = useState(isContentPartial ? 0 : height * VISIBLE_HEIGHT_FRACTION);
  const isPositioned = useRef(false);
  return {
    async onContentSizeChange() {
      if (isPositioned.current) return;
      isPositioned.current = !isContentPartial;
      const { top } = await measureTarget();
      if (top > minScrollY) scrollRef.current?.scrollTo({ y: top, animated: false });
    },
    onScrollBeginDrag() {
      isPositioned.current = true;
    },
  };
}
