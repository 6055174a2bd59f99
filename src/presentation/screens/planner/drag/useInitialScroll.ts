import { useEffect, useEffectEvent, useRef } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import type { IsoDate } from '../../../../core/time/isoDate';
import type { ViewFrame } from './dropTargets';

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
  const hasUserScrolled = useRef(false);

  const scrollToTarget = useEffectEvent(async () => {
    const { top } = await measureTarget();
    if (!hasUserScrolled.current) scrollRef.current?.scrollTo({ y: top, animated: false });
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
