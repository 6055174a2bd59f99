import { useMemo } from 'react';

import type { RamadanRecords } from '../../../core/ramadan/ramadanPeriod';
import { fastLogCollection, moonSightingCollection } from '../../../data/collections/ramadan';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';

/** Returns undefined while the records load. */
export function useRamadanRecords(): RamadanRecords | undefined {
  const { hijriAdjust } = useSettings();
  const fastLogs = useRecords(fastLogCollection);
  const sightings = useRecords(moonSightingCollection);
  return useMemo(
    () => fastLogs && sightings && { hijriAdjust, fastLogs, sightings },
    [hijriAdjust, fastLogs, sightings],
  );
}
