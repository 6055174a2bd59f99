import { createRepository } from '../../src/data/storage/createRepository';
import type { Services } from '../../src/domain/services/Services';
import type { PreviewParameters } from '../PreviewParameters';
import { createFakeClock, type FakeClock } from './createFakeClock';
import {
  createFakeDeviceAuthenticator,
  type FakeDeviceAuthenticator,
} from './createFakeDeviceAuthenticator';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './createFakeDeviceLocale';
import { createFakeHapticFeedback, type FakeHapticFeedback } from './createFakeHapticFeedback';
import { createFakeHeadingSensor, type FakeHeadingSensor } from './createFakeHeadingSensor';
import { createFakeIdGenerator } from './createFakeIdGenerator';
import { createFakeLayoutDirection, type FakeLayoutDirection } from './createFakeLayoutDirection';
import { createFakeLocationProvider } from './createFakeLocationProvider';
import { createFakeScheduler, type FakeScheduler } from './createFakeScheduler';
import { createFakeScreenPrivacy, type FakeScreenPrivacy } from './createFakeScreenPrivacy';
import type { FakeStorage } from './createFakeStorage';

export interface FakeServices extends Services {
  storage: FakeStorage;
  clock: FakeClock;
  deviceAuthenticator: FakeDeviceAuthenticator;
  deviceLocale: FakeDeviceLocale;
  hapticFeedback: FakeHapticFeedback;
  headingSensor: FakeHeadingSensor;
  layoutDirection: FakeLayoutDirection;
  scheduler: FakeScheduler;
  screenPrivacy: FakeScreenPrivacy;
}

/** The services of the preview and of the tests. */
export function createFakeServices(
  parameters: PreviewParameters,
  storage: FakeStorage,
): FakeServices {
  return {
    storage,
    repository: createRepository(storage),
    clock: createFakeClock(parameters),
    deviceAuthenticator: createFakeDeviceAuthenticator(parameters),
    deviceLocale: createFakeDeviceLocale(parameters),
    hapticFeedback: createFakeHapticFeedback(),
    headingSensor: createFakeHeadingSensor(parameters),
    idGenerator: createFakeIdGenerator(),
    layoutDirection: createFakeLayoutDirection(),
    locationProvider: createFakeLocationProvider(parameters),
    scheduler: createFakeScheduler(),
    screenPrivacy: createFakeScreenPrivacy(parameters),
  };
}
