import { createRepository } from '../data/storage/createRepository';
import type { Services } from '../domain/services/Services';
import { createNativeClock } from './createNativeClock';
import { createNativeDeviceAuthenticator } from './createNativeDeviceAuthenticator';
import { createNativeDeviceLocale } from './createNativeDeviceLocale';
import { createNativeHapticFeedback } from './createNativeHapticFeedback';
import { createNativeHeadingSensor } from './createNativeHeadingSensor';
import { createNativeIdGenerator } from './createNativeIdGenerator';
import { createNativeLayoutDirection } from './createNativeLayoutDirection';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeScheduler } from './createNativeScheduler';
import { createNativeScreenPrivacy } from './createNativeScreenPrivacy';
import { createNativeStorage } from './createNativeStorage';

export function createNativeServices(): Services {
  return {
    repository: createRepository(createNativeStorage()),
    clock: createNativeClock(),
    deviceAuthenticator: createNativeDeviceAuthenticator(),
    deviceLocale: createNativeDeviceLocale(),
    hapticFeedback: createNativeHapticFeedback(),
    headingSensor: createNativeHeadingSensor(),
    idGenerator: createNativeIdGenerator(),
    layoutDirection: createNativeLayoutDirection(),
    locationProvider: createNativeLocationProvider(),
    scheduler: createNativeScheduler(),
    screenPrivacy: createNativeScreenPrivacy(),
  };
}
