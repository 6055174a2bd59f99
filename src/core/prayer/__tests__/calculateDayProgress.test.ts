import { calculateDayProgress } from '../calculateDayProgress';

const times = { fajr: 100, sunrise: 200, dhuhr: 400, asr: 600, maghrib: 700, isha: 800 };

it.each([
  [99, null],
  [100, 0],
  [500, 2.5],
  [900, 5],
])('at instant %d returns %s', (nowMs, expected) => {
  expect(calculateDayProgress(nowMs, { ...times, estimatedTimeNames: [] })).toBe(expected);
});
