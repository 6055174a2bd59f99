import type { Clock } from '../../src/domain/services/Clock';
import type { PreviewParameters } from '../PreviewParameters';
import { createListenerSet } from './createListenerSet';

export interface FakeClock extends Clock {
  /** Stops the clock at `dateTime`, an ISO 8601 instant. */
  setNow(dateTime: string): void;
  notify(): void;
}

/** `now=<ISO 8601 instant>` stops the clock there. Otherwise it follows the real time. */
export function createFakeClock({ now }: PreviewParameters): FakeClock {
  const { subscribe, notify } = createListenerSet();
  let fixedNowMs = now === undefined ? undefined : Date.parse(now);
  return {
    getNowMs: () => fixedNowMs ?? Date.now(),
    setNow(dateTime) {
      fixedNowMs = Date.parse(dateTime);
      notify();
    },
    subscribe,
    notify,
  };
}
