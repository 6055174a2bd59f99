import { addDays, getWeekRange, isDateInRange, listDates, WEEKDAYS } from '../../time/isoDate';
import { sumPlannedTime } from '../sumPlannedTime';
import { getReflectionRange } from '../weeklyReflection';

describe('getReflectionRange', () => {
  it.each(WEEKDAYS)('maps any weekStart to one week when weeks start on day %i', (firstWeekday) => {
    const { start } = getWeekRange('2027-01-13', firstWeekday);
    const ranges = [-14, -7, 0, 7, 14].map((offset) => getReflectionRange(addDays(start, offset)));
    const matchCounts = listDates({ start: '2027-01-11', end: '2027-01-17' }).map(
      (weekStart) => ranges.filter((range) => isDateInRange(weekStart, range)).length,
    );
    expect(matchCounts).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });
});

describe('sumPlannedTime', () => {
  it('sums durations by category and counts tasks without one', () => {
    expect(
      sumPlannedTime([
        { category: 'FAMILY' },
        { category: 'WORK', durationMin: 90 },
        { category: 'WORK', durationMin: 45 },
      ]),
    ).toEqual([
      { category: 'WORK', taskCount: 2, totalMinutes: 135 },
      { category: 'FAMILY', taskCount: 1, totalMinutes: 0 },
    ]);
  });
});
