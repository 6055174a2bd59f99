import { createHeadingSample, type DevicePose } from '../../../../dev/fakes/createHeadingSample';
import { INITIAL_COMPASS_STATE, updateCompassState } from '../updateCompassState';

const TARGET = { bearingDegrees: 100, declinationDegrees: 0, strengthMicrotesla: 49 };

function applyPoses(poses: DevicePose[], intervalMs: number, target = TARGET) {
  return poses.reduce(
    (state, pose, index) =>
      updateCompassState(state, createHeadingSample(pose, index * intervalMs), target),
    INITIAL_COMPASS_STATE,
  );
}

function applyHeadings(headings: number[], intervalMs = 5000, target = TARGET) {
  return applyPoses(
    headings.map((headingDegrees) => ({ headingDegrees })),
    intervalMs,
    target,
  );
}

function applyStrengths(strengths: number[]) {
  return applyPoses(
    strengths.map((strengthMicrotesla) => ({ headingDegrees: 100, strengthMicrotesla })),
    500,
  );
}

describe('heading', () => {
  it('is 58.5° at a magnetic heading of 71° and a declination of -12.5°', () => {
    const state = applyHeadings([71], 0, { ...TARGET, declinationDegrees: -12.5 });
    expect(state.headingDegrees).toBeCloseTo(58.5);
  });

  it('turns 2° from 359° to 1°', () => {
    expect(applyHeadings([359, 1]).headingDegrees).toBeCloseTo(361);
  });

  it('turns -2° from 1° to 359°', () => {
    expect(applyHeadings([1, 359]).headingDegrees).toBeCloseTo(-1);
  });

  it('attenuates noise of ±5° at 20 Hz to under 2°', () => {
    const { headingDegrees } = applyHeadings([100, 105, 95, 105, 95, 105], 50);
    expect(Math.abs(headingDegrees! - 100)).toBeLessThan(2);
  });
});

describe('guidance', () => {
  it.each([
    [[60], 'TURN_RIGHT'],
    [[140], 'TURN_LEFT'],
    [[300], 'TURN_RIGHT'],
    [[98], 'ALIGNED'],
    [[95], 'TURN_RIGHT'],
    [[100, 95], 'ALIGNED'],
    [[100, 93], 'TURN_RIGHT'],
  ])('after headings %j is %s', (headings, expected) => {
    expect(applyHeadings(headings).guidance).toBe(expected);
  });

  it('resets the confirmation after a turn of 30°', () => {
    expect(applyHeadings([100, 130]).isConfirmed).toBe(false);
  });

  it('does not confirm alignment in a disturbed field', () => {
    expect(applyStrengths([120]).isConfirmed).toBe(false);
  });
});

it.each([
  ['a steady, plausible field', [49, 51, 47], false],
  ['a strong field', [80], true],
  ['a weak field', [20], true],
  ['a zero field', [0], true],
  ['a plausible but unsteady field', [42, 56], true],
  ['a field that has been steady for 2 s', [120, 49, 49, 49, 49], false],
])('sets needsCalibration for %s (%j µT) to %s', (_name, strengths, expected) => {
  expect(applyStrengths(strengths).needsCalibration).toBe(expected);
});
