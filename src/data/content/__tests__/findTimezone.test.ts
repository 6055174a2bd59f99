import { findTimezone } from '../findTimezone';

it.each([
  ['Europe/London', 51.5074, -0.1278],
  ['Asia/Riyadh', 21.4225, 39.8262],
  ['Pacific/Apia', -13.83, -171.76],
  ['Etc/GMT+2', 30, -35],
])('returns %s for %d, %d', (expectedTimezone, latitude, longitude) => {
  expect(findTimezone({ latitude, longitude })).toBe(expectedTimezone);
});

it('throws for a latitude above 90', () => {
  expect(() => findTimezone({ latitude: 91, longitude: 0 })).toThrow();
});
