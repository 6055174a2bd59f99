import { createPausePeriod } from '../../../../test/habitFactories';
import { endPausePeriods } from '../endPausePeriods';
import { findPausePeriod, findUnfinishedPausePeriod } from '../findPausePeriod';
import { pausePeriodSchema } from '../pausePeriodSchema';

const TODAY = '2027-01-11';

describe('findPausePeriod', () => {
  const fortyDayPeriod = createPausePeriod({ startDate: TODAY, endDate: '2027-02-19' });

  it.each([
    ['2027-01-10', undefined],
    [TODAY, fortyDayPeriod],
    ['2027-02-19', fortyDayPeriod],
    ['2027-02-20', undefined],
  ])('treats both dates of a 40-day period as inclusive: %s', (date, expected) => {
    expect(findPausePeriod([fortyDayPeriod], date)).toBe(expected);
  });
});

describe('findUnfinishedPausePeriod', () => {
  it('skips a finished period and returns an upcoming one', () => {
    const upcoming = createPausePeriod({ startDate: '2027-01-20' });
    const periods = [createPausePeriod({ endDate: '2027-01-10' }), upcoming];
    expect(findUnfinishedPausePeriod(periods, TODAY)).toBe(upcoming);
  });
});

describe('endPausePeriods', () => {
  it('ends each current period on the previous date', () => {
    const periods = [createPausePeriod(), createPausePeriod({ endDate: '2027-01-20' })];
    expect(endPausePeriods(periods, TODAY)).toMatchObject([
      { endDate: '2027-01-10' },
      { endDate: '2027-01-10' },
    ]);
  });

  it('removes a period that began today', () => {
    expect(endPausePeriods([createPausePeriod({ startDate: TODAY })], TODAY)).toEqual([]);
  });

  it('leaves finished and upcoming periods unchanged', () => {
    const periods = [
      createPausePeriod({ endDate: '2027-01-09' }),
      createPausePeriod({ startDate: '2027-01-20' }),
    ];
    expect(endPausePeriods(periods, TODAY)).toEqual(periods);
  });
});

describe('pausePeriodSchema', () => {
  it.each([{ endDate: '2027-01-08' }, { pausesHabits: false, pausesReminders: false }])(
    'rejects %j',
    (fields) => {
      expect(pausePeriodSchema.safeParse(createPausePeriod(fields)).success).toBe(false);
    },
  );
});
