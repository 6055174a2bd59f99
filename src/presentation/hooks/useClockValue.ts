import { useSyncExternalStore } from 'react';

import { MINUTE_MS, type IsoDate } from '../../core/time/isoDate';
import { getToday } from '../../domain/time/displayTime';
import { useDisplaySettings } from './useDisplaySettings';
import { useServices } from './useServices';

/** Derives a primitive from the current time, and re-renders only when that primitive changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getNowMs()));
}

/** Returns the start of the current minute. Use it only in small components such as a countdown. */
export function useCurrentMinuteMs(): number {
  return useClockValue((nowMs) => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
}

export function useToday(): IsoDate {
  const services = useServices();
  const settings = useDisplaySettings();
  return useClockValue(() => getToday(services, settings));
}
