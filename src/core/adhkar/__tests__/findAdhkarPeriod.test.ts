import { SAMPLE_LOCATIONS } from '../../../../dev/samples/sampleLocations';
import { createDefaultSettings } from '../../settings/createDefaultSettings';
import { findAdhkarPeriod } from '../findAdhkarPeriod';

// In London on these dates, Fajr is at about 06:00 and Asr at about 14:00.
test.each([
  ['2027-01-11T06:15Z', 'MORNING', '2027-01-11', '2027-01-11'],
  ['2027-01-11T13:30Z', 'MORNING', '2027-01-11', '2027-01-11'],
  ['2027-01-11T14:15Z', 'EVENING', '2027-01-11', '2027-01-11'],
  ['2027-01-11T23:59Z', 'EVENING', '2027-01-11', '2027-01-11'],
  ['2027-01-12T00:00Z', 'EVENING', '2027-01-12', '2027-01-11'],
  ['2027-01-12T05:45Z', 'EVENING', '2027-01-12', '2027-01-11'],
  ['2027-01-01T01:00Z', 'EVENING', '2027-01-01', '2026-12-31'],
])('in London at %s returns %s', (now, session, MORNING, EVENING) => {
  const settings = { ...createDefaultSettings(), ...SAMPLE_LOCATIONS.london };
  expect(findAdhkarPeriod(Date.parse(now), settings, 0)).toEqual({
    session,
    dates: { MORNING, EVENING },
  });
});

test.each([
  ['2027-01-11T03:59+03:00', 'EVENING', '2027-01-10'],
  ['2027-01-11T04:00+03:00', 'MORNING', '2027-01-11'],
  ['2027-01-11T14:59+03:00', 'MORNING', '2027-01-11'],
  ['2027-01-11T15:00+03:00', 'EVENING', '2027-01-11'],
])('without a location at %s returns %s', (now, session, EVENING) => {
  expect(findAdhkarPeriod(Date.parse(now), createDefaultSettings(), 180)).toEqual({
    session,
    dates: { MORNING: '2027-01-11', EVENING },
  });
});
