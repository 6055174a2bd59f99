import type { TaskDetails } from '../../src/core/planner/taskSchema';
import { createOccurrence } from '../../src/core/planner/occurrences';
import { INTERVALS, TASK_CATEGORIES } from '../../src/core/planner/taskSchema';
import { WEEKDAYS } from '../../src/core/time/isoDate';
import { recurringTaskCollection, taskCollection } from '../../src/data/collections/planner';
import type { SampleContext } from './SampleContext';

type SampleTask = [title: string, Omit<TaskDetails, 'title'>];

const DAILY_TASKS: SampleTask[] = [
  [
    'Team planning',
    { category: 'WORK', interval: 'SUNRISE_DHUHR', startTime: '09:30', durationMin: 60 },
  ],
  [
    'Lunch with Mum',
    { category: 'FAMILY', interval: 'DHUHR_ASR', startTime: '12:30', durationMin: 30 },
  ],
  [
    'Finish the quarterly report',
    { category: 'WORK', interval: 'DHUHR_ASR', startTime: '13:15', durationMin: 35 },
  ],
  ['Short nap', { category: 'REST', interval: 'ASR_MAGHRIB', durationMin: 20 }],
  ['Pick up groceries', { category: 'OTHER', interval: 'ASR_MAGHRIB', durationMin: 30 }],
  [
    'Bedtime story',
    { category: 'FAMILY', interval: 'ISHA_FAJR', startTime: '19:30', durationMin: 20 },
  ],
  ['Evening walk', { category: 'REST', interval: 'ISHA_FAJR', durationMin: 30 }],
];
const COMPLETED_TODAY_COUNT = 2;

const CONFLICTING_TASKS: SampleTask[] = [
  ['Early shift', { category: 'WORK', interval: 'ISHA_FAJR', startTime: '05:30', durationMin: 90 }],
  [
    'Call the bank about the transfer that has still not arrived, and ask for a written confirmation 📞',
    { category: 'OTHER', interval: 'DHUHR_ASR', startTime: '13:40', durationMin: 30 },
  ],
  ['مراجعة سورة الملك', { category: 'WORSHIP', interval: 'ASR_MAGHRIB', durationMin: 120 }],
];

function listNumberedTasks(count: number): SampleTask[] {
  return Array.from({ length: count }, (_, index) => [
    `Task ${index + 1}`,
    {
      category: TASK_CATEGORIES[index % TASK_CATEGORIES.length] ?? 'OTHER',
      interval: INTERVALS[index % INTERVALS.length] ?? 'DHUHR_ASR',
      durationMin: 5,
    },
  ]);
}

/** `tasks=conflicts` adds overlaps to today, `tasks=<n>` adds n tasks, and `tasks=open` leaves the past ones open. */
export function addPlannerSamples({
  dates,
  today,
  parameters,
  createId,
  addRecords,
}: SampleContext): void {
  const [startDate = today] = dates;
  const createdAt = `${startDate}T07:00:00.000Z`;
  const seriesId = createId();
  const recurringTask = {
    ...{ id: seriesId, seriesId, startDate, createdAt, weekdays: WEEKDAYS, durationMin: 15 },
    title: 'Read Quran',
    category: 'WORSHIP',
    interval: 'FAJR_SUNRISE',
    relativeStart: { timeName: 'fajr', offsetMin: 20 },
  } as const;
  addRecords(recurringTaskCollection, [recurringTask]);

  const extraTasks =
    parameters.tasks === 'conflicts'
      ? CONFLICTING_TASKS
      : listNumberedTasks(Number(parameters.tasks) || 0);
  for (const date of dates) {
    const isOpen = date === today || parameters.tasks === 'open';
    addRecords(taskCollection, [
      { ...createOccurrence(recurringTask, date), done: true },
      ...[...DAILY_TASKS, ...(date === today ? extraTasks : [])].map(([title, details], index) => ({
        ...{ id: createId(), date, title, createdAt, ...details },
        done: !isOpen || index < COMPLETED_TODAY_COUNT,
      })),
    ]);
  }
}
