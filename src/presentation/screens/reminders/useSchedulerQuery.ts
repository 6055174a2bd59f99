import { useEffect, useState } from 'react';

import type { Scheduler } from '../../../domain/services/Scheduler';
import { useServices } from '../../hooks/useServices';

/**
 * Returns what `readValue` reports: undefined while it loads, and null if it fails. It is read again
 * after each reschedule, which includes every return to the foreground. `readValue` must be stable.
 */
export function useSchedulerQuery<Value>(
  readValue: (scheduler: Scheduler) => Promise<Value>,
): Value | null | undefined {
  const { scheduler, reminderStore } = useServices();
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    let requestedRevision: number | undefined;
    let currentJson: string | undefined;

    async function refreshValue(): Promise<void> {
      const { scheduleRevision } = reminderStore.getState();
      if (scheduleRevision === requestedRevision) return;
      requestedRevision = scheduleRevision;
      const nextValue = await readValue(scheduler).catch(() => null);
      const nextJson = JSON.stringify(nextValue);
      if (scheduleRevision !== requestedRevision || nextJson === currentJson) return;
      currentJson = nextJson;
      setValue(nextValue);
    }

    void refreshValue();
    return reminderStore.subscribe(refreshValue);
  }, [readValue, reminderStore, scheduler]);

  return value;
}
