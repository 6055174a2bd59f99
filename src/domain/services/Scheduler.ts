import type { Prerequisite, PrerequisiteStatus } from '../../core/reminders/prerequisites';
import type { ReminderNotification } from '../../core/reminders/reminderNotificationSchema';

export interface Scheduler {
  /** The system's limit on pending triggers, less room for snoozes, a test and a last notice. */
  maxReminderCount: number;
  /** Whether a delivery runs the app's code while the app is closed. False on iOS. */
  canRunInBackground: boolean;
  /** Makes `notifications` the schedule, changing only what `diffSchedule` reports. */
  scheduleAll(notifications: readonly ReminderNotification[]): Promise<void>;
  /** Adds a snooze or a test. */
  scheduleOne(notification: ReminderNotification): Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>;
  /** Returns what the system holds, in no particular order. */
  listPending(): Promise<ReminderNotification[]>;
  display(notification: ReminderNotification): Promise<void>;
  /** Removes a displayed notification. */
  dismiss(id: string): Promise<void>;
  canNotify(): Promise<boolean>;
  getPrerequisiteStatus(): Promise<PrerequisiteStatus>;
  /** Shows the system's notification prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  /** Opens the system's prompt or setting for `prerequisite`. */
  openSystemSetting(prerequisite: Prerequisite): Promise<void>;
}
