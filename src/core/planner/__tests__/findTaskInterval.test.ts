import { LONDON, MONDAY, REYKJAVIK } from '../../../../test/plannerFixtures';
import { findTaskInterval } from '../findTaskInterval';

test.each([
  ['06:00', '2027-01-10', 'ISHA_FAJR'],
  ['06:01', MONDAY, 'FAJR_SUNRISE'],
  ['08:03', MONDAY, 'SUNRISE_DHUHR'],
  ['12:07', MONDAY, 'SUNRISE_DHUHR'],
  ['12:08', MONDAY, 'DHUHR_ASR'],
  ['15:00', MONDAY, 'ASR_MAGHRIB'],
  ['17:00', MONDAY, 'MAGHRIB_ISHA'],
  ['23:59', MONDAY, 'ISHA_FAJR'],
])('puts %s in planner day %s, interval %s', (startTime, plannerDate, interval) => {
  expect(findTaskInterval(MONDAY, startTime, LONDON)).toEqual({ plannerDate, interval });
});

test('puts a time before an Isha after midnight in the previous Maghrib–Isha', () => {
  expect(findTaskInterval('2027-06-22', '00:15', REYKJAVIK)).toEqual({
    plannerDate: '2027-06-21',
    interval: 'MAGHRIB_ISHA',
  });
});

test.each([
  ['skips', '2027-03-28', '2027-03-27'],
  ['repeats', '2027-10-31', '2027-10-30'],
])('puts a time that a clock change %s in the previous night', (_change, date, plannerDate) => {
  expect(findTaskInterval(date, '01:30', LONDON)).toEqual({ plannerDate, interval: 'ISHA_FAJR' });
});

test('follows a change of the Asr method', () => {
  expect(findTaskInterval(MONDAY, '14:10', { ...LONDON, asr: 'HANAFI' }).interval).toBe(
    'DHUHR_ASR',
  );
});
