import { createHeadingSample } from '../../../../dev/fakes/createHeadingSample';
import { calculateTurnDegrees } from '../angles';
import { calculateMagneticHeading } from '../calculateMagneticHeading';

const FACE_UP = { x: 0, y: 0, z: 1 };

describe.each([
  ['northern', 66],
  ['southern', -64],
])('in the %s hemisphere', (_hemisphere, inclinationDegrees) => {
  it.each([
    [0, 0],
    [45, 0],
    [-45, 0],
    [0, 45],
    [45, -45],
    [75, 0],
    [90, 0],
    [100, 0],
  ])('returns every heading at pitch %d° and roll %d°', (pitchDegrees, rollDegrees) => {
    for (let headingDegrees = 0; headingDegrees < 360; headingDegrees += 15) {
      const pose = { headingDegrees, pitchDegrees, rollDegrees, inclinationDegrees };
      const result = calculateMagneticHeading(createHeadingSample(pose));
      expect(calculateTurnDegrees(result ?? Number.NaN, headingDegrees)).toBeCloseTo(0, 6);
    }
  });
});

it.each([
  ['a zero field', { x: 0, y: 0, z: 0 }, FACE_UP],
  ['a vertical field', { x: 0, y: 0, z: -55 }, FACE_UP],
  ['free fall', { x: 0, y: 20, z: -40 }, { x: 0, y: 0, z: 0 }],
  ['NaN', { x: Number.NaN, y: 20, z: -40 }, FACE_UP],
])('returns null for %s', (_name, magneticField, up) => {
  expect(calculateMagneticHeading({ magneticField, up, timestampMs: 0 })).toBeNull();
});
