import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { SNOOZE_MINUTES, type ReminderAction } from '../core/reminders/alarmRules';
import { i18n } from '../domain/i18n/i18n';

/** Installed by plugins/withNotificationSound.ts. */
export const CHIME_RESOURCE = 'chime';

/** A channel's sound and importance are immutable, so changing either needs a new id. */
export const CHANNEL_IDS = {
  reminders: 'reminders',
  alarms: 'alarms',
  chimes: 'alarm-chimes',
  notices: 'notices',
} as const;

const CHANNEL_OPTIONS = [
  { key: 'reminders', importance: AndroidImportance.DEFAULT },
  { key: 'alarms', importance: AndroidImportance.HIGH },
  { key: 'chimes', importance: AndroidImportance.HIGH, sound: CHIME_RESOURCE },
  { key: 'notices', importance: AndroidImportance.LOW, vibration: false },
] as const;

/** Every non-empty result of `listReminderActions`. */
const ACTION_SETS: ReminderAction[][] = [
  ['PRAYED'],
  ['STOP'],
  ['STOP', 'SNOOZE'],
  ['STOP', 'SNOOZE', 'PRAYED'],
];

export function getActionTitle(action: ReminderAction): string {
  return i18n.t(`reminders.actions.${action}`, { minutes: SNOOZE_MINUTES });
}

export function getCategoryId(actions: ReminderAction[]): string {
  return actions.join('-');
}

/** Creates Android's channels or iOS's categories, or renames them in the current language. */
export function registerChannels(): Promise<void> {
  if (Platform.OS === 'ios') {
    return notifee.setNotificationCategories(
      ACTION_SETS.map((actions) => ({
        id: getCategoryId(actions),
        actions: actions.map((action) => ({
          id: action,
          title: getActionTitle(action),
          // A background action does not start React Native, and a snooze cannot wait for a launch.
          foreground: action === 'SNOOZE',
        })),
      })),
    );
  }
  return notifee.createChannels(
    CHANNEL_OPTIONS.map(({ key, ...options }) => ({
      id: CHANNEL_IDS[key],
      name: i18n.t(`reminders.channels.${key}`),
      badge: false,
      ...options,
    })),
  );
}
