import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import type { IsoDate } from '../../../../core/time/isoDate';
import type { ViewFrame } from './dropTargets';

/** A target within this fraction of the window's height is visible without scrolling. */
const VISIBLE_HEIGHT_FRACTION = 0.4;

interface InitialScrollOptions {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  date: IsoDate;
  isContentPartial: boolean;
  measureTarget: () => Promise<ViewFrame>;
}

/**
 * Scrolls to the target when `date` changes, and again when partial content is complete. Returns
 * the handler that cancels the second scroll once the user scrolls.
 */
export function useInitialScroll({
  scrollRef,
  date,
  isContentPartial,
  measureTarget,
}: InitialScrollOptions): () => void {
  const { height } = useWindowDimensions();
  const partialDate = useRef<IsoDate>(undefined);
  const hasUserScrolled = useRef(false);

  const scrollToTarget = useEffectEvent(async () => {
    if (isContentPartial) partialDate.current = date;
    // Partial content grows above the target, which stays in place only if it starts at the top.
    const minScrollY = partialDate.current === date ? 0 : height * VISIBLE_HEIGHT_FRACTION;
    const { top } = await measureTarget();
    if (!hasUserScrolled.current)
      scrollRef.current?.scrollTo({ y: top > minScrollY ? top : 0, animated: false });
  });

  useEffect(() => {
    hasUserScrolled.current = false;
  }, [date]);

  useEffect(() => {
    // The native view has its new content size by the next frame.
    const frameId = requestAnimationFrame(() => void scrollToTarget());
    return () => cancelAnimationFrame(frameId);
  }, [date, isContentPartial]);

  return () => {
    hasUserScrolled.current = true;
  };
}
