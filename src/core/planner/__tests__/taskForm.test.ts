import { LONDON, MONDAY, TUESDAY } from '../../../../test/plannerFixtures';
import type { TaskFormValues } from '../taskFormSchema';
import {
  applyFormChanges,
  convertToTaskInput,
  createFormValues,
  createTaskFormSchema,
} from '../taskFormValues';
import type { TaskInput } from '../taskSchema';

function createValues(input: Partial<TaskInput>, ...changeList: Partial<TaskFormValues>[]) {
  return changeList.reduce<TaskFormValues>(
    (values, changes) => applyFormChanges(values, changes, LONDON),
    createFormValues(
      { title: 'Task', category: 'WORK', date: MONDAY, interval: 'ISHA_FAJR', ...input },
      LONDON,
    ),
  );
}

function getInput(...args: Parameters<typeof createValues>) {
  return convertToTaskInput(createValues(...args), LONDON);
}

function listErrors(changes: Partial<TaskFormValues>) {
  const { error } = createTaskFormSchema(LONDON).safeParse(createValues({}, changes));
  return error?.issues.map(({ message }) => message.replace('planner.errors.', '')) ?? [];
}

describe('validation', () => {
  test.each<[Partial<TaskFormValues>, string[]]>([
    [{ title: ' \u200f ' }, ['titleRequired']],
    [{ title: 'x'.repeat(121) }, ['titleTooLong']],
    [{ title: '📖'.repeat(120) }, []],
    [{ durationText: '0' }, ['duration']],
    [{ durationText: '1441' }, ['duration']],
    [{ durationText: '1.5' }, ['duration']],
    [{ durationText: '١٤٤٠' }, []],
    [{ startType: 'RELATIVE', offsetText: '721' }, ['offset']],
    [{ repeatType: 'WEEKDAYS', weekdays: [] }, ['weekdays']],
    [{ repeatType: 'WEEKDAYS', weekdays: [5], endDate: TUESDAY }, ['endDate']],
    [{ repeatType: 'DAILY', endDate: MONDAY }, []],
  ])('reports for %j the errors %j', (changes, expectedErrors) => {
    expect(listErrors(changes)).toEqual(expectedErrors);
  });
});

describe('the date of a task in Monday’s night', () => {
  const earlyStart = { startType: 'CLOCK', startTime: '01:00' } as const;

  test('is Tuesday for 01:00', () => {
    expect(getInput({}, earlyStart)).toMatchObject({ date: TUESDAY, interval: 'ISHA_FAJR' });
  });

  test('is Tuesday for 30 minutes before Fajr', () => {
    const changes = {
      startType: 'RELATIVE',
      timeName: 'fajr',
      offsetDirection: 'BEFORE',
      offsetText: '30',
    } as const;
    expect(getInput({}, changes)).toMatchObject({
      date: TUESDAY,
      relativeStart: { timeName: 'fajr', offsetMin: -30 },
    });
  });

  test('returns to Monday when 01:00 becomes 23:00', () => {
    expect(getInput({ date: TUESDAY, startTime: '01:00' }, { startTime: '23:00' }).date).toBe(
      MONDAY,
    );
  });

  test('returns to Monday when the start is cleared', () => {
    expect(getInput({ date: TUESDAY, startTime: '01:00' }, { startType: 'NONE' }).date).toBe(
      MONDAY,
    );
  });

  test('stays Tuesday when 05:30 becomes 07:00', () => {
    expect(getInput({ date: TUESDAY, startTime: '05:30' }, { startTime: '07:00' })).toMatchObject({
      date: TUESDAY,
      interval: 'FAJR_SUNRISE',
    });
  });

  test('is the date that the user picks afterwards', () => {
    expect(getInput({}, earlyStart, { date: MONDAY }).date).toBe(MONDAY);
  });

  test('carries a weekly repeat to Tuesday', () => {
    expect(getInput({}, { repeatType: 'WEEKDAYS' }, earlyStart).recurrence?.weekdays).toEqual([2]);
  });
});
