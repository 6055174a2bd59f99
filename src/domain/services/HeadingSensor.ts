import type { HeadingSample } from '../../core/qibla/calculateMagneticHeading';

/** The magnetometer and accelerometer. It needs no permission. */
export interface HeadingSensor {
  /** Never rejects. */
  isAvailable(): Promise<boolean>;
  /** Starts the sensors. Returns a function that stops them. */
  subscribe(listener: (sample: HeadingSample) => void): () => void;
}
