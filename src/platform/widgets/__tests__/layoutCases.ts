import type { WidgetTestOptions } from '../../../../test/loadWidgetTimeline';
import { createTestTask } from '../../../../test/plannerFixtures';
import type { WidgetName } from '../../../core/widgets/WidgetViewModel';

const NO_LOCATION = { settings: { latitude: null, longitude: null } };

export const SIX_TASKS = [1, 2, 3, 4, 5, 6].map((sortOrder) =>
  createTestTask(`Task ${sortOrder}`, { sortOrder }),
);

/** Each widget's texts from left to right and top to bottom, which both platforms must match. */
export const LAYOUT_CASES: [title: string, WidgetName, WidgetTestOptions, expectedText: string][] =
  [
    ['the next prayer', 'NextPrayer', {}, 'Asr|13:57|Then Maghrib 16:14'],
    [
      'a 12-hour time',
      'NextPrayer',
      { parameters: { clock: '12' } },
      'Asr|1:57|PM|Then Maghrib 4:14\u00A0PM',
    ],
    [
      'six times',
      'PrayerTimes',
      {},
      'Asr|3 Sha’ban 1448|13:57|Fajr|06:01|Sunrise|08:03|Dhuhr|12:08|Asr|13:57|Maghrib|16:14|Isha|18:09',
    ],
    [
      'six times, mirrored for Arabic',
      'PrayerTimes',
      { settings: { language: 'ar' } },
      '3 شعبان 1448|العصر|13:57|العشاء|18:09|المغرب|16:14|العصر|13:57|الظهر|12:08|الشروق|08:03|الفجر|06:01',
    ],
    [
      'a timed task',
      'IntervalTasks',
      { tasks: [createTestTask('Call', { startTime: '13:30' })] },
      'Dhuhr – Asr|Until 13:57|Call|13:30',
    ],
    [
      'exactly four tasks',
      'IntervalTasks',
      { tasks: SIX_TASKS.slice(0, 4) },
      'Dhuhr – Asr|Until 13:57|Task 1|Task 2|Task 3|Task 4',
    ],
    [
      'a count of the tasks that do not fit',
      'IntervalTasks',
      { tasks: SIX_TASKS },
      'Dhuhr – Asr|Until 13:57|Task 1|Task 2|Task 3|3 more',
    ],
    ['no tasks', 'IntervalTasks', {}, 'Dhuhr – Asr|Until 13:57|Nothing planned for now.'],
    ['no location', 'PrayerTimes', NO_LOCATION, 'Set location|to see your day here'],
  ];

export interface LayoutNode {
  props: { text?: string; children?: unknown };
  children?: unknown;
}

/** Joins the texts of a rendered tree of either platform, without the tasks' status marks. */
export function joinTexts(root: unknown): string {
  return [root]
    .flat(Infinity)
    .filter((node): node is LayoutNode => Boolean(node))
    .map(
      ({ props, children = props.children }) =>
        props.text?.replace(/^[•✓]$/, '') ?? joinTexts(children),
    )
    .filter(Boolean)
    .join('|');
}
