import type { Settings } from '../settings/settingsSchema';
import type { PrayerReminder } from './prayerReminderSchema';

/** In order of importance. `CHANNELS` are Android's notification categories. */
export const PREREQUISITES = [
  'NOTIFICATIONS',
  'CHANNELS',
  'EXACT_ALARMS',
  'FULL_SCREEN',
  'BATTERY',
] as const;

export type Prerequisite = (typeof PREREQUISITES)[number];

/** Whether each prerequisite is met. One that the platform does not have is absent. */
export type PrerequisiteStatus = Partial<Record<Prerequisite, boolean>>;

/** Returns the unmet prerequisites that the chosen modes need. `BATTERY` is only advice. */
export function listMissingPrerequisites(
  status: PrerequisiteStatus,
  reminders: readonly PrayerReminder[],
  { ramadanMode, suhoorAlarmMinutes }: Settings,
): Prerequisite[] {
  const hasAlarm =
    reminders.some(({ mode }) => mode === 'ADHAN') || (ramadanMode && suhoorAlarmMinutes !== null);
  const hasReminder = hasAlarm || reminders.some(({ mode }) => mode === 'GENTLE');
  const isRequired: Record<Prerequisite, boolean> = {
    NOTIFICATIONS: hasReminder,
    CHANNELS: hasReminder,
    EXACT_ALARMS: hasReminder,
    FULL_SCREEN: hasAlarm,
    BATTERY: false,
  };
  return PREREQUISITES.filter((name) => isRequired[name] && status[name] === false);
}
