import { findNearestCity } from '../findNearestCity';

it.each([
  ['Makkah', 21.4225, 39.8262],
  ['Tromsø', 69.65, 18.96],
  ['Apia', -13.83, -171.76],
])('returns %s for %d, %d', (name, latitude, longitude) => {
  const { city, distanceKm } = findNearestCity({ latitude, longitude });
  expect(city.name).toBe(name);
  expect(distanceKm).toBeLessThan(3);
});

it('searches across the antimeridian', () => {
  expect(findNearestCity({ latitude: -16.8, longitude: -179.9 }).city.countryCode).toBe('FJ');
});

it('returns the distance from a remote position', () => {
  const { city, distanceKm } = findNearestCity({ latitude: 90, longitude: 0 });
  expect(city.name).toBe('Longyearbyen');
  expect(distanceKm).toBeCloseTo(1310, -1);
});
