import { addHijriMonths, getHijriMonthRange } from '../hijriMonth';

describe('getHijriMonthRange', () => {
  it.each([
    [0, '2027-02-08', '2027-03-08'],
    [-1, '2027-02-09', '2027-03-09'],
  ])('returns Ramadan 1448 with hijriAdjust %d', (hijriAdjust, start, end) => {
    expect(getHijriMonthRange({ year: 1448, month: 9 }, hijriAdjust)).toEqual({ start, end });
  });

  it('reaches both ends of the table', () => {
    expect(getHijriMonthRange({ year: 1343, month: 1 }, 0).start).toBe('1924-08-01');
    expect(getHijriMonthRange({ year: 1500, month: 12 }, 0).end).toBe('2077-11-16');
  });
});

describe('addHijriMonths', () => {
  it('carries into the adjacent years', () => {
    expect(addHijriMonths({ year: 1448, month: 12 }, 1)).toEqual({ year: 1449, month: 1 });
    expect(addHijriMonths({ year: 1448, month: 1 }, -1)).toEqual({ year: 1447, month: 12 });
  });

  it('returns undefined outside the table', () => {
    expect(addHijriMonths({ year: 1343, month: 1 }, -1)).toBeUndefined();
    expect(addHijriMonths({ year: 1500, month: 12 }, 1)).toBeUndefined();
  });
});
