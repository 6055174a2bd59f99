import type { HabitFields, HabitIcon } from '../../src/core/habits/habitSchema';
import { addDays, getWeekday, WEEKDAYS } from '../../src/core/time/isoDate';
import {
  habitCollection,
  habitEntryCollection,
  weeklyReflectionCollection,
} from '../../src/data/collections/habits';
import { pausePeriodCollection } from '../../src/data/collections/pause';
import type { SampleContext } from './SampleContext';

interface HabitSample extends Partial<HabitFields> {
  name: string;
  icon: HabitIcon;
  /** The values of today and the preceding days, repeated. */
  values: number[];
  archived?: boolean;
}

const HABIT_SAMPLES: HabitSample[] = [
  { name: 'Read Quran', icon: 'QURAN', values: [1, 1, 1, 0, 1, 1, 1] },
  { name: 'Water', icon: 'WATER', type: 'COUNT', target: 8, values: [5, 8, 6, 9, 8, 4, 7] },
  { name: 'Walk', icon: 'WALK', weekdays: [1, 3, 6], values: [0, 1, 1, 1, 1, 1, 1] },
  { name: 'Pages of a book', icon: 'BOOK', type: 'COUNT', target: 10, values: [12, 10, 4] },
  { name: 'Give sadaqah', icon: 'CHARITY', weekdays: [5], values: [1] },
  { name: 'Sleep by eleven', icon: 'SLEEP', archived: true, values: [1] },
];

/** `pause=open` adds a pause that began two days ago, and `pause=<IsoDate>` gives it a last day. */
function addPauseSample({ today, parameters, createId, addRecords }: SampleContext): void {
  if (!parameters.pause) return;
  addRecords(pausePeriodCollection, [
    {
      id: createId(),
      startDate: addDays(today, -2),
      endDate: parameters.pause === 'open' ? null : parameters.pause,
      pausesReminders: true,
      pausesHabits: true,
    },
  ]);
}

export function addHabitsSamples(context: SampleContext): void {
  const { dates, today, createId, addRecords } = context;
  const startDate = dates[0] ?? today;
  for (const { values, ...fields } of HABIT_SAMPLES) {
    const habitId = createId();
    addRecords(habitCollection, [
      {
        id: habitId,
        type: 'BOOL',
        target: 1,
        weekdays: WEEKDAYS,
        archived: false,
        createdAt: `${startDate}T07:00:00.000Z`,
        startDate,
        previousSchedules: [],
        ...fields,
      },
    ]);
    const entries = dates.map((date, index) => {
      const value = values[(dates.length - 1 - index) % values.length] ?? 0;
      // Before the last week, every habit has an entry on every day.
      const minValue = index >= dates.length - WEEKDAYS.length ? 0 : 1;
      return { id: createId(), habitId, date, value: Math.max(minValue, value) };
    });
    addRecords(
      habitEntryCollection,
      entries.filter(({ value }) => value > 0),
    );
  }

  const text = 'Reading straight after Fajr made the mornings quieter.';
  addRecords(
    weeklyReflectionCollection,
    dates
      .filter((date) => getWeekday(date) === 1)
      .map((weekStart) => ({ id: createId(), weekStart, text })),
  );
  addPauseSample(context);
}
