import { getReflectionRange, joinReflections } from '../../../core/habits/weeklyReflection';
import type { IsoDate } from '../../../core/time/isoDate';
import { weeklyReflectionCollection } from '../../../data/collections/habits';
import { useRecords } from '../../hooks/useRecords';

/** Returns an empty string if the week has no reflection, and undefined while it loads. */
export function useReflectionText(weekStart: IsoDate): string | undefined {
  const reflections = useRecords(weeklyReflectionCollection, getReflectionRange(weekStart));
  return reflections && joinReflections(reflections);
}
