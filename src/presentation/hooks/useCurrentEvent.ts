import { useMemo } from 'react';

import { findCurrentEvent, type PrayerEvent } from '../../core/prayer/prayerTimeline';
import type { LocatedSettings } from '../../core/settings/settingsSchema';
import { useClockValue } from './useClockValue';

/** Returns the latest of the six times that has begun. Its `date` is the current planner date. */
export function useCurrentEvent(settings: LocatedSettings): PrayerEvent {
  const instantMs = useClockValue((nowMs) => findCurrentEvent(nowMs, settings).instantMs);
  return useMemo(() => findCurrentEvent(instantMs, settings), [instantMs, settings]);
}
