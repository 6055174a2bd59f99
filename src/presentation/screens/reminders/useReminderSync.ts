import { useEffect } from 'react';

import { rescheduleReminders } from '../../../domain/reminders/rescheduleReminders';
import { subscribeToScheduleInputs } from '../../../domain/reminders/subscribeToScheduleInputs';
import type { Services } from '../../../domain/services/Services';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';

/** Lets the screen paint first, and merges a run of changes into one reschedule. */
const RESCHEDULE_DELAY_MS = 400;

function startReschedule(services: Services): void {
  rescheduleReminders(services).catch(console.error);
}

/** Reschedules when the app opens, and when anything that the schedule depends on changes. */
export function useReminderSync(): void {
  const services = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function requestReschedule(): void {
      clearTimeout(timer);
      timer = setTimeout(() => startReschedule(services), RESCHEDULE_DELAY_MS);
    }
    requestReschedule();
    const unsubscribe = subscribeToScheduleInputs(services, requestReschedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services]);

  // Leaving the app also reschedules, because a pending timer does not fire in the background.
  useAppStateChange(() => startReschedule(services));
}
