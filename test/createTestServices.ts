import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeStorage, type FakeStorage } from '../dev/fakes/createFakeStorage';
import type { PreviewParameters } from '../dev/PreviewParameters';
import { createSampleWriter, type SampleWriter } from '../dev/samples/createSampleWriter';
import { SAMPLE_LOCATIONS } from '../dev/samples/sampleLocations';
import type { Settings } from '../src/core/settings/settingsSchema';
import { deviceStateDocument, settingsDocument } from '../src/data/collections/settings';

/** Monday, between Dhuhr and Asr in London. */
export const DEFAULT_NOW = '2027-01-11T13:13:00Z';

export interface TestOptions {
  now?: string;
  /** Applied over London with the default methods. */
  settings?: Partial<Settings>;
  /** Selects the fakes' results, like the preview's URL parameters. */
  parameters?: PreviewParameters;
  seed?: (writer: SampleWriter) => void;
  /** Replaces the seeded storage: an empty one is a fresh install. */
  storage?: FakeStorage;
}

export function createSeededStorage({ settings, seed, parameters }: TestOptions = {}) {
  const writer = createSampleWriter();
  writer.setDocument(settingsDocument, { ...SAMPLE_LOCATIONS.london, ...settings });
  writer.setDocument(deviceStateDocument, {
    hasCompletedOnboarding: true,
    acknowledgedTimezone: parameters?.timezone ?? 'Europe/London',
  });
  seed?.(writer);
  return createFakeStorage(writer.getEntries());
}

/** Returns the fakes and a real repository over an in-memory storage. */
export function createTestServices(options: TestOptions = {}) {
  const { now = DEFAULT_NOW, parameters, storage = createSeededStorage(options) } = options;
  return createFakeServices({ now, ...parameters }, storage);
}
