import { convertToInstant, getZonedClockTime, getZonedDate } from '../zonedTime';

test.each([
  ['Pacific/Apia', '2027-01-11', '00:30'],
  ['Asia/Kathmandu', '2027-01-10', '17:15'],
  ['Pacific/Pago_Pago', '2027-01-10', '00:30'],
])('11:30:59 UTC on 2027-01-10 in %s is %s %s', (timezone, expectedDate, expectedClockTime) => {
  const instantMs = Date.parse('2027-01-10T11:30:59Z');
  expect(getZonedDate(instantMs, timezone)).toBe(expectedDate);
  expect(getZonedClockTime(instantMs, timezone)).toBe(expectedClockTime);
});

test.each([
  ['an ordinary time', '2027-01-10', '09:15', 'Asia/Karachi', '2027-01-10T09:15+05:00'],
  ['a time before a gap', '2027-03-28', '00:59', 'Europe/London', '2027-03-28T00:59Z'],
  ['a skipped time', '2027-03-28', '01:30', 'Europe/London', '2027-03-28T02:30+01:00'],
  ['a time after a gap', '2027-03-28', '02:00', 'Europe/London', '2027-03-28T02:00+01:00'],
  ['a skipped midnight', '2027-04-30', '00:00', 'Africa/Cairo', '2027-04-30T01:00+03:00'],
  ['a 30-minute gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-03T02:45+11:00'],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T01:30-04:00'],
  ['a time after an overlap', '2027-11-07', '02:00', 'America/New_York', '2027-11-07T02:00-05:00'],
])('convertToInstant resolves %s', (_description, date, clockTime, timezone, expectedDateTime) => {
  expect(convertToInstant(date, clockTime, timezone)).toBe(Date.parse(expectedDateTime));
});
