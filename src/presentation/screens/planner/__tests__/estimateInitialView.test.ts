import { createTestTask, LONDON, MONDAY } from '../../../../../test/plannerFixtures';
import { buildPlannerDay } from '../../../../core/planner/buildPlannerDay';
import { INTERVALS } from '../../../../core/planner/taskSchema';
import { estimateInitialView } from '../estimateInitialView';

/** Leaves 600 points, which is 10 rows. */
const WINDOW = { height: 840, fontScale: 1 };

function createDay(tasksPerInterval: number) {
  const tasks = INTERVALS.flatMap((interval) =>
    Array.from({ length: tasksPerInterval }, () => createTestTask(interval, { interval })),
  );
  return buildPlannerDay(MONDAY, tasks, [], LONDON);
}

test('opens at the top if the current interval starts in the upper half of the screen', () => {
  expect(estimateInitialView(createDay(1), 'DHUHR_ASR', WINDOW).scrollTarget).toBeUndefined();
});

test('scrolls to the current interval if large text moves it down', () => {
  const { scrollTarget } = estimateInitialView(createDay(1), 'DHUHR_ASR', {
    ...WINDOW,
    fontScale: 2,
  });
  expect(scrollTarget).toBe('DHUHR_ASR');
});

test('omits the intervals and tasks below the screen', () => {
  const { intervalCount, tasks } = estimateInitialView(createDay(4), undefined, WINDOW);
  expect([intervalCount, tasks.length]).toEqual([2, 8]);
});

test('starts a long day with the tasks of the current interval', () => {
  const { tasks } = estimateInitialView(createDay(20), 'ASR_MAGHRIB', WINDOW);
  expect(tasks.map(({ interval }) => interval)).toEqual(Array(9).fill('ASR_MAGHRIB'));
});
