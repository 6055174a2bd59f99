import { createRepository } from '../../src/data/storage/createRepository';
import { createReminderStore } from '../../src/domain/reminders/createReminderStore';
import type { Services } from '../../src/domain/services/Services';
import type { PreviewParameters } from '../PreviewParameters';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './createFakeAudioPlayer';
import {
  createFakeBackupFileService,
  type FakeBackupFileService,
} from './createFakeBackupFileService';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import {
  createFakeDeviceAuthenticator,
  type FakeDeviceAuthenticator,
} from './createFakeDeviceAuthenticator';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeFileService, type FakeFileService } from './createFakeFileService';
import { createFakeHapticFeedback, type FakeHapticFeedback } from './createFakeHapticFeedback';
import { createFakeHeadingSensor, type FakeHeadingSensor } from './createFakeHeadingSensor';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeLayoutDirection, type FakeLayoutDirection } from './createFakeLayoutDirection';
import { createFakeLocationProvider } from './createFakeLocationProvider';
import { createFakeScheduler, type FakeScheduler } from './createFakeScheduler';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './createFakeScreenPrivacy';
import type { FakeStorage } from './createFakeStorage';
import { createFakeWidgetUpdater, type FakeWidgetUpdater } from './createFakeWidgetUpdater';
import { simulateDelivery } from './simulateDelivery';

export interface FakeServices extends Services {
  storage: FakeStorage;
  audioPlayer: FakeAudioPlayer;
  backupFileService: FakeBackupFileService;
  billing: FakeBilling;
  clock: FakeClock;
  deviceAuthenticator: FakeDeviceAuthenticator;
  deviceLocale: FakeDeviceLocale;
  fileService: FakeFileService;
  hapticFeedback: FakeHapticFeedback;
  headingSensor: FakeHeadingSensor;
  layoutDirection: FakeLayoutDirection;
  scheduler: FakeScheduler;
  screenPrivacy: FakeScreenPrivacy;
  widgetUpdater: FakeWidgetUpdater;
}

/** The services of the preview and of the tests. */
export function createFakeServices(
  parameters: PreviewParameters,
  storage: FakeStorage,
): FakeServices {
  const clock = createFakeClock(parameters);
  const services: FakeServices = {
    storage,
    repository: createRepository(storage),
    reminderStore: createReminderStore(),
    audioPlayer: createFakeAudioPlayer(parameters),
    backupFileService: createFakeBackupFileService(parameters),
    billing: createFakeBilling(parameters),
    clock,
    deviceAuthenticator: createFakeDeviceAuthenticator(parameters),
    deviceLocale: createFakeDeviceLocale(parameters),
    fileService: createFakeFileService(parameters),
    hapticFeedback: createFakeHapticFeedback(),
    headingSensor: createFakeHeadingSensor(parameters),
    idGenerator: createFakeIdGenerator(),
    layoutDirection: createFakeLayoutDirection(),
    locationProvider: createFakeLocationProvider(parameters),
    scheduler: createFakeScheduler(parameters, clock, (notification) =>
      simulateDelivery(services, notification),
    ),
    screenPrivacy: createFakeScreenPrivacy(parameters),
    widgetUpdater: createFakeWidgetUpdater(),
  };
  return services;
}
