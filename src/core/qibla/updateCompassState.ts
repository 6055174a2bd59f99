import { calculateTurnDegrees } from './angles';
import type { GeomagneticField } from './calculateGeomagneticField';
import {
  calculateMagneticHeading,
  getMagnitude,
  type HeadingSample,
} from './calculateMagneticHeading';

const SMOOTHING_TIME_CONSTANT_MS = 150;
/** Alignment begins at a smaller angle than it ends, so that a shaking hand cannot toggle it. */
const ALIGNMENT_ENTER_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 6;
const CONFIRMATION_RESET_DEGREES = 20;
const STRENGTH_WINDOW_MS = 2000;
/** Fractions of the model's field strength. */
const MAX_STRENGTH_DEVIATION = 0.3;
const MAX_STRENGTH_RANGE = 0.2;

export type Guidance = 'TURN_LEFT' | 'TURN_RIGHT' | 'ALIGNED';

export interface CompassTarget extends GeomagneticField {
  bearingDegrees: number;
}

export interface CompassState {
  /** Smoothed, from true north, and not wrapped: a turn from 359° to 1° gives 361. */
  headingDegrees: number | null;
  guidance: Guidance | null;
  needsCalibration: boolean;
  /** True from a reliable alignment until the device turns clearly away. */
  isConfirmed: boolean;
  recentStrengths: { timestampMs: number; microtesla: number }[];
}

export const INITIAL_COMPASS_STATE: CompassState = {
  headingDegrees: null,
  guidance: null,
  needsCalibration: false,
  isConfirmed: false,
  recentStrengths: [],
};

function isFieldDisturbed(strengths: number[], expectedStrength: number): boolean {
  const minimum = Math.min(...strengths) / expectedStrength;
  const maximum = Math.max(...strengths) / expectedStrength;
  return (
    Math.max(1 - minimum, maximum - 1) > MAX_STRENGTH_DEVIATION ||
    maximum - minimum > MAX_STRENGTH_RANGE
  );
}

/** Weights by elapsed time, because the sample rate is from 5 to 20 Hz depending on the device. */
function smoothHeading(state: CompassState, measuredDegrees: number, timestampMs: number): number {
  const previousTimestampMs = state.recentStrengths.at(-1)?.timestampMs;
  if (state.headingDegrees === null || previousTimestampMs === undefined) return measuredDegrees;
  const elapsedMs = Math.max(0, timestampMs - previousTimestampMs);
  const weight = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  return (
    state.headingDegrees + weight * calculateTurnDegrees(state.headingDegrees, measuredDegrees)
  );
}

function getGuidance(turnDegrees: number, previousGuidance: Guidance | null): Guidance {
  const tolerance =
    previousGuidance === 'ALIGNED' ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTER_DEGREES;
  if (Math.abs(turnDegrees) <= tolerance) return 'ALIGNED';
  return turnDegrees > 0 ? 'TURN_RIGHT' : 'TURN_LEFT';
}

export function updateCompassState(
  state: CompassState,
  sample: HeadingSample,
  target: CompassTarget,
): CompassState {
  const { timestampMs } = sample;
  const recentStrengths = [
    ...state.recentStrengths.filter(
      (entry) => timestampMs - entry.timestampMs < STRENGTH_WINDOW_MS,
    ),
    { timestampMs, microtesla: getMagnitude(sample.magneticField) },
  ];
  const magneticHeading = calculateMagneticHeading(sample);
  if (magneticHeading === null) {
    return { ...state, guidance: null, needsCalibration: true, recentStrengths };
  }

  const strengths = recentStrengths.map(({ microtesla }) => microtesla);
  const needsCalibration = isFieldDisturbed(strengths, target.strengthMicrotesla);
  const trueHeading = magneticHeading + target.declinationDegrees;
  const headingDegrees = smoothHeading(state, trueHeading, timestampMs);
  const turnDegrees = calculateTurnDegrees(headingDegrees, target.bearingDegrees);
  const guidance = getGuidance(turnDegrees, state.guidance);
  const isConfirmed = state.isConfirmed
    ? Math.abs(turnDegrees) < CONFIRMATION_RESET_DEGREES
    : guidance === 'ALIGNED' && !needsCalibration;
  return { headingDegrees, guidance, needsCalibration, isConfirmed, recentStrengths };
}
