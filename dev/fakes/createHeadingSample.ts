import { RADIANS_PER_DEGREE } from '../../src/core/prayer/solarPosition';
import type { HeadingSample, Vector } from '../../src/core/qibla/calculateMagneticHeading';

export interface DevicePose {
  /** From magnetic north. */
  headingDegrees: number;
  /** Positive raises the top edge. */
  pitchDegrees?: number;
  /** Positive lowers the right edge. */
  rollDegrees?: number;
  /** Positive where the field points into the ground, as in the northern hemisphere. */
  inclinationDegrees?: number;
  strengthMicrotesla?: number;
}

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

/** Returns what ideal sensors measure in `pose`. The default field is London's. */
export function createHeadingSample(pose: DevicePose, timestampMs = 0): HeadingSample {
  const { headingDegrees, pitchDegrees = 0, rollDegrees = 0 } = pose;
  const { inclinationDegrees = 66, strengthMicrotesla = 49 } = pose;

  function convertToDeviceFrame(northward: number, upward: number): Vector {
    const [levelX, levelY] = rotatePair(0, northward, headingDegrees);
    const [y, pitchedZ] = rotatePair(levelY, upward, -pitchDegrees);
    const [x, z] = rotatePair(levelX, pitchedZ, rollDegrees);
    return { x, y, z };
  }

  return {
    magneticField: convertToDeviceFrame(...rotatePair(strengthMicrotesla, 0, -inclinationDegrees)),
    up: convertToDeviceFrame(0, 1),
    timestampMs,
  };
}
