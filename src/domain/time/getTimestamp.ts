import type { Clock } from '../services/Clock';

/** Returns the current instant in the form that records store. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
