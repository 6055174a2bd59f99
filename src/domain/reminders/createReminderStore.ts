import type { AlarmSound } from '../../core/reminders/alarmRules';
import type { ReminderNotification } from '../../core/reminders/reminderNotificationSchema';

export interface ActiveAlarm {
  notification: ReminderNotification;
  /** What is actually heard, which is `SILENT` on a silent device. */
  sound: AlarmSound;
  stop(): void;
}

export interface ReminderState {
  activeAlarm: ActiveAlarm | null;
  /** Increases whenever the scheduler's triggers or permissions may have changed. */
  scheduleRevision: number;
}

/** Transient state that the background handlers and both React roots share. */
export interface ReminderStore {
  getState(): ReminderState;
  setState(changes: Partial<ReminderState>): void;
  subscribe(listener: () => void): () => void;
}

export function createReminderStore(): ReminderStore {
  let state: ReminderState = { activeAlarm: null, scheduleRevision: 0 };
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
