import { createRecords } from '../../../../test/ramadanFixtures';
import { createEarlierDaysFormSchema } from '../makeupFormSchemas';
import { calculateMakeupCount, findMakeupDateError } from '../makeupRules';

describe('calculateMakeupCount', () => {
  const { fastLogs } = createRecords({
    statuses: {
      '2025-03-05': 'MISSED',
      '2026-02-20': 'MISSED',
      '2026-02-21': 'EXEMPT',
      '2026-02-22': 'FASTED',
      '2026-04-01': 'MAKEUP_DONE',
    },
  });

  it('subtracts MAKEUP_DONE from MISSED over all years', () => {
    expect(calculateMakeupCount(fastLogs, 0)).toBe(1);
  });

  it('counts earlier days as MISSED', () => {
    expect(calculateMakeupCount(fastLogs, 4)).toBe(5);
  });

  it('is never below 0', () => {
    expect(calculateMakeupCount(fastLogs.slice(2), 0)).toBe(0);
  });
});

describe('findMakeupDateError', () => {
  const today = '2027-06-01';
  const records = createRecords({ statuses: { '2027-04-01': 'MAKEUP_DONE' } });

  it.each(['2027-02-07', '2027-03-10', '2027-05-15', '2027-05-20', today])('accepts %s', (date) => {
    expect(findMakeupDateError(date, today, records)).toBeUndefined();
  });

  it.each([
    ['2027-06-02', 'future'],
    ['2027-02-08', 'ramadan'],
    ['2027-03-09', 'feast'],
    ['2027-05-16', 'feast'],
    ['2027-05-19', 'feast'],
    ['2027-04-01', 'logged'],
  ])('rejects %s with the error %s', (date, errorName) => {
    expect(findMakeupDateError(date, today, records)).toBe(`ramadan.makeup.errors.${errorName}`);
  });

  it('rejects the Eid that follows a 30th day', () => {
    const laterRecords = createRecords({ answers: { '2027-03-08': false } });
    expect(findMakeupDateError('2027-03-10', today, laterRecords)).toMatch(/feast$/);
  });
});

describe('createEarlierDaysFormSchema', () => {
  const schema = createEarlierDaysFormSchema(
    createRecords({ statuses: { '2027-04-01': 'MAKEUP_DONE' } }),
  );

  it('reads Arabic-Indic digits', () => {
    expect(schema.parse({ dayCount: '١٢' })).toEqual({ dayCount: 12 });
  });

  it.each([
    ['', 'notANumber'],
    ['-2', 'notANumber'],
    ['1.5', 'notANumber'],
    ['3001', 'tooMany'],
    ['0', 'belowMadeUp'],
  ])('rejects "%s" with the error %s', (dayCount, errorName) => {
    expect(schema.safeParse({ dayCount }).error?.issues[0]?.message).toBe(
      `ramadan.makeup.errors.${errorName}`,
    );
  });
});
