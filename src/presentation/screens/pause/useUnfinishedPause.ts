import { findUnfinishedPausePeriod } from '../../../core/pause/findPausePeriod';
import type { PausePeriod } from '../../../core/pause/pausePeriodSchema';
import { pausePeriodCollection } from '../../../data/collections/pause';
import { useToday } from '../../hooks/useClockValue';
import { useRecords } from '../../hooks/useRecords';

/** Returns the current or upcoming pause. */
export function useUnfinishedPause(): PausePeriod | undefined {
  return findUnfinishedPausePeriod(useRecords(pausePeriodCollection) ?? [], useToday());
}
