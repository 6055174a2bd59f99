import { useSyncExternalStore } from 'react';

import type { ActiveAlarm } from '../../../domain/reminders/createReminderStore';
import { useServices } from '../../hooks/useServices';

export function useActiveAlarm(): ActiveAlarm | null {
  const { reminderStore } = useServices();
  return useSyncExternalStore(reminderStore.subscribe, () => reminderStore.getState().activeAlarm);
}
