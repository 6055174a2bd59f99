import { createTestServices } from '../../../../test/createTestServices';
import {
  createTestSeries,
  createTestTask,
  LONDON,
  MONDAY,
  TUESDAY,
} from '../../../../test/plannerFixtures';
import { listDayTasks } from '../../../core/planner/buildPlannerDay';
import { createOccurrence } from '../../../core/planner/occurrences';
import type { RecurringTask, Task, TaskInput } from '../../../core/planner/taskSchema';
import { listDates } from '../../../core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../../data/collections/planner';
import type { Services } from '../../services/Services';
import { addTask } from '../addTask';
import { copyDay, copyTask } from '../copyTasks';
import { deleteSeries, editSeries } from '../editSeries';
import { deleteTask, editTask, setTaskDone } from '../editTask';
import { loadPlannerDay } from '../loadPlannerDay';
import { moveTaskToDate, moveTaskToInterval } from '../moveTask';

const WEDNESDAY = '2027-01-13';

function createServices(tasks: Task[], recurringTasks: RecurringTask[] = []) {
  return createTestServices({
    seed({ addRecords }) {
      addRecords(taskCollection, tasks);
      addRecords(recurringTaskCollection, recurringTasks);
    },
  });
}

async function loadTasks(services: Services, date: string) {
  return listDayTasks(await loadPlannerDay(services, date, LONDON)).map(({ task }) => task);
}

/** Returns one string per date: its titles, with `*` after a completed task. */
function loadTitles(services: Services, start = '2027-01-10', end = WEDNESDAY) {
  return Promise.all(
    listDates({ start, end }).map(async (date) =>
      (await loadTasks(services, date))
        .map(({ title, done }) => (done ? `${title}*` : title))
        .join(),
    ),
  );
}

describe('a recurring task', () => {
  const series = createTestSeries('Old');
  const occurrence = createOccurrence(series, MONDAY);
  const input: TaskInput = { title: 'New', category: 'REST', interval: 'DHUHR_ASR', date: MONDAY };
  const seriesInput = { ...input, recurrence: { weekdays: series.weekdays } };

  test('occurs on its weekdays up to its end date', async () => {
    const services = createServices([]);
    await addTask(services, { ...input, recurrence: { weekdays: [1, 3, 4], endDate: WEDNESDAY } });
    expect(await loadTitles(services, '2027-01-10', '2027-01-14')).toEqual([
      '',
      'New',
      '',
      'New',
      '',
    ]);
  });

  test('stores an occurrence only while it is completed', async () => {
    const services = createServices([], [series]);
    await setTaskDone(services, occurrence, true);
    expect(await loadTitles(services)).toEqual(['Old', 'Old*', 'Old', 'Old']);
    await setTaskDone(services, { ...occurrence, done: true }, false);
    expect(await services.repository.listPartitions(taskCollection)).toEqual([]);
  });

  test.each<[string, (services: Services) => Promise<{ undo(): Promise<unknown> }>, string[]]>([
    [
      'editing one day',
      (services) => editTask(services, occurrence, input),
      ['Old', 'New', 'Old', 'Old'],
    ],
    ['deleting one day', (services) => deleteTask(services, occurrence), ['Old', '', 'Old', 'Old']],
    [
      'moving one day',
      (services) => moveTaskToDate(services, occurrence, TUESDAY),
      ['Old', '', 'Old,Old', 'Old'],
    ],
    [
      'editing the following days',
      (services) => editSeries(services, occurrence, seriesInput),
      ['Old', 'New', 'New', 'New'],
    ],
    [
      'deleting the following days',
      (services) => deleteSeries(services, occurrence),
      ['Old', '', '', ''],
    ],
    [
      'removing the repeat',
      (services) => editSeries(services, occurrence, input),
      ['Old', 'New', '', ''],
    ],
  ])('keeps the past when %s, and can undo it', async (_title, applyChange, expectedTitles) => {
    const services = createServices([], [series]);
    const { undo } = await applyChange(services);
    expect(await loadTitles(services)).toEqual(expectedTitles);
    await undo();
    expect(await loadTitles(services)).toEqual(['Old', 'Old', 'Old', 'Old']);
  });

  test('keeps completed and skipped days when the following days are edited', async () => {
    const services = createServices(
      [
        { ...occurrence, done: true },
        { ...createOccurrence(series, TUESDAY), isSkipped: true },
      ],
      [series],
    );
    await editSeries(services, { ...occurrence, done: true }, seriesInput);
    expect(await loadTitles(services)).toEqual(['Old', 'New*', '', 'New']);
  });

  test('deletes an edited occurrence of a later month with the following days', async () => {
    const services = createServices(
      [{ ...createOccurrence(series, '2027-03-01'), title: 'Edited' }],
      [series],
    );
    await deleteSeries(services, occurrence);
    expect(await loadTasks(services, '2027-03-01')).toEqual([]);
  });

  test('replaces a later edit of the following days', async () => {
    const services = createServices([], [series]);
    await editSeries(services, createOccurrence(series, WEDNESDAY), {
      ...seriesInput,
      title: 'Later',
      date: WEDNESDAY,
    });
    await editSeries(services, occurrence, seriesInput);
    expect(await loadTitles(services)).toEqual(['Old', 'New', 'New', 'New']);
  });

  test('starts from a completed one-off task', async () => {
    const task = createTestTask('Old', { done: true });
    const services = createServices([task]);
    await editTask(services, task, seriesInput);
    expect(await loadTitles(services)).toEqual(['', 'New*', 'New', 'New']);
  });
});

describe('moving', () => {
  test.each([
    [0, 'X,A,B'],
    [1, 'A,X,B'],
    [undefined, 'A,B,X'],
  ])('inserts at index %s among tasks of equal sort order', async (index, expectedTitles) => {
    const task = createTestTask('X', { startTime: '09:00' });
    const services = createServices([task, createTestTask('A'), createTestTask('B')]);
    await moveTaskToInterval(
      services,
      task,
      { plannerDate: MONDAY, interval: 'DHUHR_ASR', index },
      LONDON,
    );
    expect(await loadTitles(services, MONDAY, MONDAY)).toEqual([expectedTitles]);
  });

  test('returns a task after midnight to the date of its planner day', async () => {
    const task = createTestTask('X', { date: TUESDAY, startTime: '01:00' });
    const services = createServices([task]);
    await moveTaskToInterval(
      services,
      task,
      { plannerDate: MONDAY, interval: 'DHUHR_ASR' },
      LONDON,
    );
    expect(await loadTitles(services)).toEqual(['', 'X', '', '']);
  });

  describe('between months', () => {
    const task = createTestTask('X', { date: '2027-01-31' });
    const loadBothDays = (services: Services) => loadTitles(services, '2027-01-31', '2027-02-01');

    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test('stores the task in the new month only', async () => {
      const services = createServices([task]);
      await moveTaskToDate(services, task, '2027-02-01');
      await services.repository.flush();
      expect(await loadBothDays(createTestServices({ storage: services.storage }))).toEqual([
        '',
        'X',
      ]);
    });

    test('leaves the task on its date if the new month cannot be written', async () => {
      const services = createServices([task]);
      services.storage.failingWriteKey = '2027-02';
      await expect(moveTaskToDate(services, task, '2027-02-01')).rejects.toThrow('could not write');
      expect(await loadBothDays(services)).toEqual(['X', '']);
      expect(await loadBothDays(createTestServices({ storage: services.storage }))).toEqual([
        'X',
        '',
      ]);
    });

    test('keeps a series if the task that replaces it cannot be written', async () => {
      const series = createTestSeries('Daily');
      const services = createServices([], [series]);
      services.storage.failingWriteKey = '2027-02';
      const occurrence = createOccurrence(series, '2027-02-01');
      await expect(editSeries(services, occurrence, occurrence)).rejects.toThrow('could not write');
      expect(await loadBothDays(createTestServices({ storage: services.storage }))).toEqual([
        'Daily',
        'Daily',
      ]);
    });

    test('keeps the moved task if its undo cannot be written', async () => {
      const services = createServices([task]);
      const { undo } = await moveTaskToDate(services, task, '2027-02-01');
      await services.repository.flush();
      services.storage.failingWriteKey = '2027-01';
      await expect(undo()).rejects.toThrow('could not write');
      expect(await loadBothDays(createTestServices({ storage: services.storage }))).toEqual([
        '',
        'X',
      ]);
    });

    test('loses no task if the old month cannot be written', async () => {
      const services = createServices([task]);
      services.storage.failingWriteKey = '2027-01';
      await moveTaskToDate(services, task, '2027-02-01');
      expect(await loadBothDays(createTestServices({ storage: services.storage }))).toEqual([
        'X',
        'X',
      ]);
    });
  });
});

describe('copying', () => {
  test('adds an open copy with the same start time', async () => {
    const task = createTestTask('X', { startTime: '09:00', done: true });
    const services = createServices([task]);
    await copyTask(services, task, TUESDAY);
    expect(await loadTasks(services, TUESDAY)).toMatchObject([{ startTime: '09:00', done: false }]);
  });

  test('keeps the weekday of each clock time in a copied day', async () => {
    const services = createServices([
      createTestTask('Shift', { startTime: '05:30' }),
      createTestTask('Night', { date: TUESDAY, startTime: '01:00' }),
    ]);
    await copyDay(services, await loadPlannerDay(services, MONDAY, LONDON), '2027-01-18', LONDON);
    expect(await loadTasks(services, '2027-01-18')).toMatchObject([
      { title: 'Shift', date: '2027-01-18' },
      { title: 'Night', date: '2027-01-19' },
    ]);
  });

  test('adds nothing that the target day already has', async () => {
    const services = createServices([createTestTask('X')], [createTestSeries('Daily')]);
    const day = await loadPlannerDay(services, MONDAY, LONDON);
    await copyDay(services, day, TUESDAY, LONDON);
    await copyDay(services, day, TUESDAY, LONDON);
    expect(await loadTitles(services, TUESDAY, TUESDAY)).toEqual(['Daily,X']);
  });
});
