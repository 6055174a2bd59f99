import {
  createHabit,
  createHabitEntries,
  createPausePeriod,
} from '../../../../test/habitFactories';
import { calculateWeeklyProportions, type HabitRecords } from '../calculateWeeklyProportions';
import { reviseHabit } from '../habitSchedule';
import type { Habit } from '../habitSchema';

const WEEK = { start: '2027-01-11', end: '2027-01-17' };
const MONDAY_TO_WEDNESDAY = ['2027-01-11', '2027-01-12', '2027-01-13'];
const THURSDAY = '2027-01-14';
const water = createHabit();
const entries = createHabitEntries(water, MONDAY_TO_WEDNESDAY);

function formatProportion(habit: Habit, records: Partial<HabitRecords> = {}) {
  const [proportion] = calculateWeeklyProportions(
    { habits: [habit], entries, pausePeriods: [], ...records },
    WEEK,
  );
  return proportion && `${proportion.completedDayCount}/${proportion.activeDayCount}`;
}

describe('calculateWeeklyProportions', () => {
  it.each([
    [7, '0/7'],
    [8, '3/7'],
    [20, '3/7'],
  ])('with a value of %i on three days and target 8 returns %s', (value, expected) => {
    const records = { entries: createHabitEntries(water, MONDAY_TO_WEDNESDAY, value) };
    expect(formatProportion(water, records)).toBe(expected);
  });

  it('ignores an entry on an inactive day', () => {
    expect(formatProportion({ ...water, weekdays: [1, 3, 6] })).toBe('2/3');
  });

  it("ignores another habit's entries", () => {
    expect(formatProportion(createHabit())).toBe('0/7');
  });

  it('counts the whole week in which the habit starts', () => {
    expect(formatProportion({ ...water, startDate: THURSDAY }, { entries: [] })).toBe('0/7');
  });

  it('omits a habit that starts after the week', () => {
    expect(formatProportion({ ...water, startDate: '2027-01-18' })).toBeUndefined();
  });

  it('excludes paused days from both counts', () => {
    const pausePeriods = [createPausePeriod({ startDate: '2027-01-13', endDate: '2027-01-15' })];
    expect(formatProportion(water, { pausePeriods })).toBe('2/4');
  });

  it('ignores a pause of reminders only', () => {
    const pausePeriods = [createPausePeriod({ pausesHabits: false })];
    expect(formatProportion(water, { pausePeriods })).toBe('3/7');
  });

  it('omits a habit with no active day', () => {
    expect(formatProportion(water, { pausePeriods: [createPausePeriod()] })).toBeUndefined();
  });
});

describe('reviseHabit', () => {
  it('keeps earlier days complete when the target is raised', () => {
    expect(formatProportion(reviseHabit(water, { target: 10 }, THURSDAY))).toBe('3/7');
  });

  it('applies a new target on the day of the edit', () => {
    expect(formatProportion(reviseHabit(water, { target: 10 }, '2027-01-13'))).toBe('2/7');
  });

  it('keeps earlier days active when weekdays are removed', () => {
    expect(formatProportion(reviseHabit(water, { weekdays: [7] }, THURSDAY))).toBe('3/4');
  });

  it('keeps each of several earlier targets', () => {
    const raised = reviseHabit(water, { target: 10 }, '2027-01-12');
    expect(formatProportion(reviseHabit(raised, { target: 5 }, '2027-01-13'))).toBe('2/7');
  });

  it('keeps history through two edits on one day', () => {
    const raised = reviseHabit(water, { target: 10 }, THURSDAY);
    expect(formatProportion(reviseHabit(raised, { target: 12 }, THURSDAY))).toBe('3/7');
  });

  it('leaves the archived days inactive after a restore', () => {
    const archived = reviseHabit(water, { archived: true }, THURSDAY);
    expect(formatProportion(reviseHabit(archived, { archived: false }, '2027-01-17'))).toBe('3/4');
  });

  it('stores no schedule for an edit that is reverted on the same day', () => {
    const archived = reviseHabit(water, { archived: true }, THURSDAY);
    expect(reviseHabit(archived, { archived: false }, THURSDAY)).toEqual(water);
  });

  it('corrects the whole week of a habit that starts on the day of the edit', () => {
    const habit = reviseHabit({ ...water, startDate: THURSDAY }, { weekdays: [1, 5] }, THURSDAY);
    expect(formatProportion(habit, { entries: [] })).toBe('0/2');
  });
});
