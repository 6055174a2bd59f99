import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';

import type { Prerequisite, PrerequisiteStatus } from '../core/reminders/prerequisites';
import { CHANNEL_IDS } from './notificationChannels';

/** Notices only repeat an alarm, so blocking their channel loses no reminder. */
const REQUIRED_CHANNEL_IDS = [CHANNEL_IDS.reminders, CHANNEL_IDS.alarms, CHANNEL_IDS.chimes];

export async function readPermissions(): Promise<
  Record<'NOTIFICATIONS' | 'EXACT_ALARMS' | 'FULL_SCREEN', boolean>
> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    NOTIFICATIONS: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    // An Android version without one of these permissions reports NOT_SUPPORTED or ENABLED.
    EXACT_ALARMS: android.alarm !== AndroidNotificationSetting.DISABLED,
    FULL_SCREEN: android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
  };
}

export async function getPrerequisiteStatus(): Promise<PrerequisiteStatus> {
  const permissions = await readPermissions();
  if (Platform.OS === 'ios') return { NOTIFICATIONS: permissions.NOTIFICATIONS };
  const blockedFlags = await Promise.all(
    REQUIRED_CHANNEL_IDS.map((channelId) => notifee.isChannelBlocked(channelId)),
  );
  return {
    ...permissions,
    ...(blockedFlags.includes(true) && { CHANNELS: false }),
    BATTERY: !(await notifee.isBatteryOptimizationEnabled()),
  };
}

export async function requestPermission(): Promise<void> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
}

export async function openSystemSetting(prerequisite: Prerequisite): Promise<void> {
  if (prerequisite === 'EXACT_ALARMS') return notifee.openAlarmPermissionSettings();
  if (prerequisite === 'BATTERY') return notifee.openBatteryOptimizationSettings();
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return requestPermission();
  // Android's page also has the channels and the full-screen switch. The library has no direct link.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}
