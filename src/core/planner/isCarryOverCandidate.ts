import type { Task } from './taskSchema';

/** An occurrence is not carried over, because its series already brings it back. */
export function isCarryOverCandidate({ done, seriesId }: Task): boolean {
  return !done && seriesId === undefined;
}
