import { createRepository } from '../data/storage/createRepository';
import { createReminderStore } from '../domain/reminders/createReminderStore';
import type { Services } from '../domain/services/Services';
import { createNativeAudioPlayer } from './createNativeAudioPlayer';
import { createNativeBackupFileService } from './createNativeBackupFileService';
import { createNativeBilling } from './createNativeBilling';
import { createNativeClock } from './createNativeClock';
import { createNativeDeviceAuthenticator } from './createNativeDeviceAuthenticator';
import { createNativeDeviceLocale } from './createNativeDeviceLocale';
import { createNativeFileService } from './createNativeFileService';
import { createNativeHapticFeedback } from './createNativeHapticFeedback';
import { createNativeHeadingSensor } from './createNativeHeadingSensor';
import { createNativeIdGenerator } from './createNativeIdGenerator';
import { createNativeLayoutDirection } from './createNativeLayoutDirection';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeScheduler } from './createNativeScheduler';
import { createNativeScreenPrivacy } from './createNativeScreenPrivacy';
import { createNativeStorage } from './createNativeStorage';
import { createNativeWidgetUpdater } from './createNativeWidgetUpdater';

export function createNativeServices(): Services {
  const deviceLocale = createNativeDeviceLocale();
  return {
    repository: createRepository(createNativeStorage()),
    reminderStore: createReminderStore(),
    audioPlayer: createNativeAudioPlayer(),
    backupFileService: createNativeBackupFileService(),
    billing: createNativeBilling(),
    clock: createNativeClock(),
    deviceAuthenticator: createNativeDeviceAuthenticator(),
    deviceLocale,
    fileService: createNativeFileService(),
    hapticFeedback: createNativeHapticFeedback(),
    headingSensor: createNativeHeadingSensor(),
    idGenerator: createNativeIdGenerator(),
    layoutDirection: createNativeLayoutDirection(),
    locationProvider: createNativeLocationProvider(),
    scheduler: createNativeScheduler(deviceLocale),
    screenPrivacy: createNativeScreenPrivacy(),
    widgetUpdater: createNativeWidgetUpdater(),
  };
}
