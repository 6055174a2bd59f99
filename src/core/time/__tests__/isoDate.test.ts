import {
  addDays,
  clockTimeSchema,
  convertToDeviceDate,
  countDaysBetween,
  createIsoDate,
  getDateParts,
  getUtcDate,
  getUtcMidnightMs,
  getWeekday,
  getWeekRange,
  isDateInRange,
  isoDateSchema,
  listDates,
} from '../isoDate';

test('getDateParts returns a one-based month', () => {
  expect(getDateParts('2027-01-10')).toEqual({ year: 2027, month: 1, day: 10 });
});

test('createIsoDate carries an out-of-range month into the next year', () => {
  expect(createIsoDate({ year: 2027, month: 13, day: 5 })).toBe('2028-01-05');
});

test('getUtcDate returns the same date until the last millisecond', () => {
  expect(getUtcDate(Date.parse('2027-01-10T23:59:59.999Z'))).toBe('2027-01-10');
});

test('getUtcMidnightMs returns 00:00 UTC', () => {
  expect(getUtcMidnightMs('2027-01-10')).toBe(Date.parse('2027-01-10T00:00Z'));
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween is negative when end precedes start', () => {
  expect(countDaysBetween('2027-03-29', '2027-03-27')).toBe(-2);
});

test('listDates includes both ends', () => {
  expect(listDates({ start: '2027-01-31', end: '2027-02-02' })).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
  ]);
});

test('listDates is empty when end precedes start', () => {
  expect(listDates({ start: '2027-02-05', end: '2027-02-02' })).toEqual([]);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-01-12', true],
  ['2027-01-13', false],
])('isDateInRange(%s) for 10 to 12 January is %s', (date, expected) => {
  expect(isDateInRange(date, { start: '2027-01-10', end: '2027-01-12' })).toBe(expected);
});

test('getWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2027-01-11', '2027-01-10'].map(getWeekday)).toEqual([1, 7]);
});

test.each([
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-09', '2027-01-15'],
  [7, '2027-01-10', '2027-01-16'],
])('getWeekRange of a Sunday with firstWeekday %i is %s to %s', (firstWeekday, start, end) => {
  expect(getWeekRange('2027-01-10', firstWeekday)).toEqual({ start, end });
});

test('convertToDeviceDate returns local noon', () => {
  expect(convertToDeviceDate('2027-04-30')).toEqual(new Date(2027, 3, 30, 12));
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-1-10', false],
])('isoDateSchema validity of %s is %s', (text, expected) => {
  expect(isoDateSchema.safeParse(text).success).toBe(expected);
});

test.each([
  ['23:59', true],
  ['24:00', false],
  ['09:15:00', false],
])('clockTimeSchema validity of %s is %s', (text, expected) => {
  expect(clockTimeSchema.safeParse(text).success).toBe(expected);
});
