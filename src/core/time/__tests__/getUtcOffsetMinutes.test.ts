import { getUtcOffsetMinutes, isKnownTimezone, listTimezones } from '../getUtcOffsetMinutes';

describe('getUtcOffsetMinutes', () => {
  test.each([
    ['UTC', '2027-01-10T00:00:00Z', 0],
    ['Europe/London', '2027-03-28T00:59:59Z', 0],
    ['Europe/London', '2027-03-28T01:00:00Z', 60],
    ['Europe/London', '2076-07-01T00:00:00Z', 60],
    ['Europe/Istanbul', '2015-01-10T00:00:00Z', 120],
    ['Europe/Istanbul', '2027-01-10T00:00:00Z', 180],
    ['America/New_York', '2027-01-10T00:00:00Z', -300],
    ['Asia/Kathmandu', '2027-01-10T00:00:00Z', 345],
    ['Asia/Calcutta', '2027-01-10T00:00:00Z', 330],
    ['Pacific/Apia', '2027-01-10T00:00:00Z', 780],
  ])('%s at %s is %i', (timezone, dateTime, expectedMinutes) => {
    expect(getUtcOffsetMinutes(Date.parse(dateTime), timezone)).toBe(expectedMinutes);
  });

  test('names an unknown timezone in its error', () => {
    expect(() => getUtcOffsetMinutes(0, 'Mars/Olympus')).toThrow('timezone "Mars/Olympus"');
  });
});

describe('isKnownTimezone', () => {
  test.each(['Asia/Kolkata', 'Asia/Calcutta', 'UTC', 'GMT', 'Etc/GMT-3'])('accepts %s', (name) => {
    expect(isKnownTimezone(name)).toBe(true);
  });

  test.each(['', 'Mars/Olympus', 'europe/london', 'constructor'])('rejects "%s"', (name) => {
    expect(isKnownTimezone(name)).toBe(false);
  });
});

describe('listTimezones', () => {
  test('includes UTC and the zone of each country', () => {
    expect(listTimezones()).toEqual(expect.arrayContaining(['UTC', 'Europe/Oslo', 'Asia/Kuwait']));
  });

  test('omits obsolete aliases', () => {
    expect(listTimezones()).not.toContain('Asia/Calcutta');
  });

  test('lists only known zones', () => {
    expect(listTimezones().filter((name) => !isKnownTimezone(name))).toEqual([]);
  });
});
