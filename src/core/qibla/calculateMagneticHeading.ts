import { RADIANS_PER_DEGREE } from '../prayer/solarPosition';
import { normalizeDegrees } from './angles';

/** In the device's frame: x points to the right edge, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface HeadingSample {
  /** In microteslas. */
  magneticField: Vector;
  /** Points away from the ground, in g: (0, 0, 1) for a device that lies face up. */
  up: Vector;
  /** Monotonic, from an arbitrary origin. */
  timestampMs: number;
}

const MIN_HORIZONTAL_FIELD_MICROTESLA = 0.5;
const MIN_ACCELERATION_G = 0.1;
const UPRIGHT_PITCH_SINE = Math.sin(60 * RADIANS_PER_DEGREE);

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

function calculateCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/**
 * Returns the tilt-compensated direction of the device's top edge, clockwise from magnetic north.
 * Returns null in free fall and where the field has no horizontal component.
 */
export function calculateMagneticHeading({ magneticField, up }: HeadingSample): number | null {
  const acceleration = getMagnitude(up);
  if (acceleration < MIN_ACCELERATION_G) return null;
  const unitUp = { x: up.x / acceleration, y: up.y / acceleration, z: up.z / acceleration };
  const east = calculateCrossProduct(magneticField, unitUp);
  if (getMagnitude(east) < MIN_HORIZONTAL_FIELD_MICROTESLA) return null;
  const north = calculateCrossProduct(unitUp, east);

  // The top edge of an upright device has no azimuth, so above 60° of pitch its back is blended in.
  const backWeight = Math.max(0, (unitUp.y - UPRIGHT_PITCH_SINE) / (1 - UPRIGHT_PITCH_SINE));
  const heading = Math.atan2(east.y - backWeight * east.z, north.y - backWeight * north.z);
  return Number.isFinite(heading) ? normalizeDegrees(heading / RADIANS_PER_DEGREE) : null;
}
