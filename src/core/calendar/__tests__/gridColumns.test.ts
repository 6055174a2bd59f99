import { getColumnIndex, listColumnWeekdays } from '../gridColumns';

it('lists the weekdays from firstWeekday', () => {
  expect(listColumnWeekdays(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});

it.each([
  [1, 5],
  [6, 0],
  [7, 6],
])('with firstWeekday %d, a Saturday is in column %d', (firstWeekday, columnIndex) => {
  expect(getColumnIndex('2027-01-09', firstWeekday)).toBe(columnIndex);
});
