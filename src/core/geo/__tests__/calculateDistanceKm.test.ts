import { calculateDistanceKm } from '../calculateDistanceKm';

const london = { latitude: 51.5074, longitude: -0.1278 };
const kaaba = { latitude: 21.4225, longitude: 39.8262 };

it('returns 4,794 km from London to the Kaaba', () => {
  expect(calculateDistanceKm(london, kaaba)).toBeCloseTo(4794, 0);
});

it('returns 0 for identical coordinates', () => {
  expect(calculateDistanceKm(kaaba, kaaba)).toBe(0);
});

it('takes the short arc across the antimeridian', () => {
  const from = { latitude: 0, longitude: 179.5 };
  expect(calculateDistanceKm(from, { latitude: 0, longitude: -179.5 })).toBeCloseTo(111.2, 1);
});

it('returns half the circumference for antipodal points', () => {
  const antipode = { latitude: -21.4225, longitude: -140.1738 };
  expect(calculateDistanceKm(kaaba, antipode)).toBeCloseTo(20_015, 0);
});
