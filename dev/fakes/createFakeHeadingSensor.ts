import type { HeadingSample } from '../../src/core/qibla/calculateMagneticHeading';
import type { HeadingSensor } from '../../src/domain/services/HeadingSensor';
import type { PreviewParameters } from '../PreviewParameters';
import { createHeadingSample, type DevicePose } from './createHeadingSample';

/** Long enough for the smoothing to settle within one sample. */
const SAMPLE_INTERVAL_MS = 1500;

export interface FakeHeadingSensor extends HeadingSensor {
  /** Emits one sample. */
  setPose(changes: Partial<DevicePose>): void;
  isRunning(): boolean;
}

/** Reads `heading` (magnetic degrees, `unavailable` or `silent`) and `fieldStrength` (µT). */
export function createFakeHeadingSensor(parameters: PreviewParameters): FakeHeadingSensor {
  const { heading = '80', fieldStrength = '49' } = parameters;
  const listeners = new Set<(sample: HeadingSample) => void>();
  let pose: DevicePose = {
    headingDegrees: Number(heading),
    strengthMicrotesla: Number(fieldStrength),
  };
  let timestampMs = 0;

  function setPose(changes: Partial<DevicePose>): void {
    pose = { ...pose, ...changes };
    timestampMs += SAMPLE_INTERVAL_MS;
    listeners.forEach((listener) => listener(createHeadingSample(pose, timestampMs)));
  }

  return {
    setPose,
    isRunning: () => listeners.size > 0,
    isAvailable: async () => heading !== 'unavailable',
    subscribe(listener) {
      listeners.add(listener);
      if (heading !== 'silent') setPose({});
      return () => listeners.delete(listener);
    },
  };
}
