import { MINUTE_MS } from '../core/time/isoDate';
import type { Clock } from '../domain/services/Clock';
import { subscribeToForeground } from './subscribeToForeground';

function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Each delay is measured from the wall clock, so a late timer or a clock change causes no drift.
  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    scheduleTick();
    listener();
  }

  scheduleTick();
  const unsubscribeFromForeground = subscribeToForeground(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
  };
}

export function createNativeClock(): Clock {
  return { getNowMs: () => Date.now(), subscribe: subscribeToClock };
}
