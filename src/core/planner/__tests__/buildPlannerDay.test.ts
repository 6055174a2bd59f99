import {
  createTestSeries,
  createTestTask,
  LONDON,
  MONDAY,
  TUESDAY,
} from '../../../../test/plannerFixtures';
import { buildPlannerDay, listDayTasks, type PlannedTask } from '../buildPlannerDay';
import { INTERVALS, type Interval, type Task } from '../taskSchema';

function buildInterval(interval: Interval, tasks: Task[], date = MONDAY) {
  return buildPlannerDay(date, tasks, [], LONDON).intervals[INTERVALS.indexOf(interval)]!;
}

function getTitles(tasks: PlannedTask[]) {
  return tasks.map(({ task }) => task.title);
}

describe('order', () => {
  test('lists timed tasks by time, then untimed ones by sortOrder', () => {
    const { tasks } = buildInterval('DHUHR_ASR', [
      createTestTask('D', { sortOrder: 2 }),
      createTestTask('B', { startTime: '13:00' }),
      createTestTask('C', { sortOrder: 1 }),
      createTestTask('A', { relativeStart: { timeName: 'dhuhr', offsetMin: 10 } }),
    ]);
    expect(getTitles(tasks)).toEqual(['A', 'B', 'C', 'D']);
  });

  test('lists 01:00 of the next date after 23:00', () => {
    const { tasks } = buildInterval('ISHA_FAJR', [
      createTestTask('Early', { date: TUESDAY, startTime: '01:00' }),
      createTestTask('Late', { startTime: '23:00' }),
    ]);
    expect(getTitles(tasks)).toEqual(['Late', 'Early']);
  });
});

describe('start times', () => {
  const shift = createTestSeries('Shift', { startTime: '05:30', weekdays: [1] });

  test('lists a Monday task before Fajr on Monday and in Sunday’s night', () => {
    expect(getTitles(buildPlannerDay(MONDAY, [], [shift], LONDON).beforeFajrTasks)).toEqual([
      'Shift',
    ]);
    expect(listDayTasks(buildPlannerDay('2027-01-10', [], [shift], LONDON))).toMatchObject([
      { interval: 'ISHA_FAJR', task: { date: MONDAY } },
    ]);
  });

  test('keeps the same clock time on Monday in summer', () => {
    expect(listDayTasks(buildPlannerDay('2027-07-05', [], [shift], LONDON))).toMatchObject([
      { plannerDate: '2027-07-05', interval: 'SUNRISE_DHUHR' },
    ]);
  });

  test.each([MONDAY, '2027-03-28', '2027-07-05'])(
    'keeps a relative start 30 minutes before Maghrib on %s',
    (date) => {
      const relativeStart = { timeName: 'maghrib', offsetMin: -30 } as const;
      const { tasks, endMs } = buildInterval(
        'ASR_MAGHRIB',
        [createTestTask('Walk', { date, relativeStart })],
        date,
      );
      expect(tasks[0]?.startMs).toBe(endMs - 30 * 60_000);
    },
  );
});

describe('free time of the 109 minutes from Dhuhr to Asr', () => {
  test.each<[string, Partial<Task>[], number]>([
    [
      'subtracts timed and untimed durations',
      [{ startTime: '12:30', durationMin: 30 }, { durationMin: 35 }],
      44,
    ],
    [
      'subtracts overlapping time once',
      [
        { startTime: '12:30', durationMin: 30 },
        { startTime: '12:45', durationMin: 30 },
      ],
      64,
    ],
    [
      'subtracts the part of an earlier task that runs into it',
      [{ startTime: '12:00', durationMin: 28 }],
      89,
    ],
    ['ignores the part of a task after its end', [{ startTime: '13:47', durationMin: 60 }], 99],
    ['is negative when overfilled', [{ durationMin: 120 }], -11],
  ])('%s', (_title, taskFields, expectedMinutes) => {
    const tasks = taskFields.map((fields) => createTestTask('Task', fields));
    expect(buildInterval('DHUHR_ASR', tasks).freeMinutes).toBe(expectedMinutes);
  });
});

test.each([
  ['2027-03-27', '2027-03-26'],
  ['2027-10-30', '2027-10-29'],
])('measures the clock-change night of %s in elapsed time', (date, previousDate) => {
  const difference =
    buildInterval('ISHA_FAJR', [], date).freeMinutes -
    buildInterval('ISHA_FAJR', [], previousDate).freeMinutes;
  expect(Math.abs(difference)).toBeLessThan(8);
});

describe('conflicts', () => {
  test.each([
    ['13:27', 'DHUHR_ASR', undefined],
    ['13:28', 'DHUHR_ASR', 'asr'],
    ['07:50', 'FAJR_SUNRISE', undefined],
  ] as const)(
    'reports for 30 minutes from %s in %s the overrun %s',
    (startTime, interval, expectedName) => {
      const { tasks } = buildInterval(interval, [
        createTestTask('Task', { startTime, durationMin: 30 }),
      ]);
      expect(tasks).toMatchObject([{ overrunTimeName: expectedName }]);
    },
  );

  test('reports overlapping tasks but not adjacent ones', () => {
    const { tasks } = buildInterval('DHUHR_ASR', [
      createTestTask('A', { startTime: '12:30', durationMin: 30 }),
      createTestTask('B', { startTime: '13:00', durationMin: 30 }),
      createTestTask('C', { startTime: '13:15' }),
    ]);
    expect(tasks.map(({ overlappingTitle }) => overlappingTitle)).toEqual([undefined, 'C', 'B']);
  });
});
