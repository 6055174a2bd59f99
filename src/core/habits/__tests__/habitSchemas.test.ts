import { createHabit } from '../../../../test/habitFactories';
import { countFormSchema } from '../habitEntrySchema';
import { habitFormSchema, habitSchema } from '../habitSchema';

const VALID_FIELDS = { name: 'Water', icon: 'WATER', type: 'COUNT', target: '8', weekdays: [1] };

describe('habitFormSchema', () => {
  it.each([
    [{ name: '   ' }, 'nameBlank'],
    [{ name: 'a'.repeat(61) }, 'nameTooLong'],
    [{ target: '0' }, 'targetOutOfRange'],
    [{ target: '10000' }, 'targetOutOfRange'],
    [{ target: '2.5' }, 'targetOutOfRange'],
    [{ target: '' }, 'targetOutOfRange'],
    [{ weekdays: [] }, 'noWeekday'],
  ])('rejects %j with %s', (fields, expectedError) => {
    expect(habitFormSchema.safeParse({ ...VALID_FIELDS, ...fields }).error?.issues).toMatchObject([
      { path: Object.keys(fields), message: `habits.errors.${expectedError}` },
    ]);
  });

  it.each([
    ['1', 1],
    ['9999', 9999],
    ['١٢', 12],
  ])('parses the target %s', (target, expected) => {
    expect(habitFormSchema.parse({ ...VALID_FIELDS, target }).target).toBe(expected);
  });

  it('accepts a name of 60 emoji', () => {
    expect(habitFormSchema.safeParse({ ...VALID_FIELDS, name: '💧'.repeat(60) }).success).toBe(
      true,
    );
  });

  it('sets the target of a yes-or-no habit to 1', () => {
    expect(habitFormSchema.parse({ ...VALID_FIELDS, type: 'BOOL', target: 'x' }).target).toBe(1);
  });
});

describe('habitSchema', () => {
  it('rejects previousSchedules in descending order', () => {
    const previousSchedules = ['2027-01-09', '2027-01-05'].map((endDate) => ({
      ...createHabit(),
      endDate,
    }));
    expect(habitSchema.safeParse(createHabit({ previousSchedules })).success).toBe(false);
  });
});

describe('countFormSchema', () => {
  it.each([
    ['', 0],
    ['٢٥', 25],
    ['99999', 99_999],
  ])('parses "%s"', (value, expected) => {
    expect(countFormSchema.parse({ value }).value).toBe(expected);
  });

  it.each(['-1', '1.5', 'abc', '100000', '9'.repeat(400)])('rejects invalid input %#', (value) => {
    expect(countFormSchema.safeParse({ value }).error?.issues[0]?.message).toBe(
      'habits.errors.countOutOfRange',
    );
  });
});
