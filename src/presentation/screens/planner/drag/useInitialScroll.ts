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
 * Scrolls to the top when `date` changes, then to the target if there is one, and again when partial
 * content is complete. Returns the handler that cancels those scrolls once the user scrolls.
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
    if (top > 0 && !hasUserScrolled.current) {
      scrollRef.current?.scrollTo({ y: top, animated: false });
    }
  });

  useEffect(() => {
    hasUserScrolled.current = false;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [date, scrollRef]);

  useEffect(() => {
    // The native view has its new content size by the next frame.
    const frameId = requestAnimationFrame(() => void scrollToTarget());
    return () => cancelAnimationFrame(frameId);
  }, [date, isContentPartial]);

  return () => {
    hasUserScrolled.current = true;
  };
}
