import { randomUUID } from 'node:crypto';

import { SAMPLE_LOCATIONS } from '../dev/samples/sampleLocations';
import type { RecurringTask, Task } from '../src/core/planner/taskSchema';
import { createDefaultSettings } from '../src/core/settings/createDefaultSettings';
import type { LocatedSettings } from '../src/core/settings/settingsSchema';

/** With MWL on `MONDAY`: Fajr 06:01, sunrise 08:03, Dhuhr 12:08, Asr 13:57, Maghrib 16:14, Isha 18:09. */
export const LONDON: LocatedSettings = { ...createDefaultSettings(), ...SAMPLE_LOCATIONS.london };
export const REYKJAVIK: LocatedSettings = { ...LONDON, ...SAMPLE_LOCATIONS.reykjavik };
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';

const DEFAULT_FIELDS = {
  category: 'WORK',
  interval: 'DHUHR_ASR',
  createdAt: '2027-01-01T00:00:00.000Z',
} as const;

export function createTestTask(title: string, fields: Partial<Task> = {}): Task {
  return { ...DEFAULT_FIELDS, id: randomUUID(), title, date: MONDAY, done: false, ...fields };
}

/** Repeats daily from 2027-01-04. */
export function createTestSeries(
  title: string,
  fields: Partial<RecurringTask> = {},
): RecurringTask {
  const id = randomUUID();
  const weekdays = [1, 2, 3, 4, 5, 6, 7];
  return {
    ...DEFAULT_FIELDS,
    id,
    seriesId: id,
    title,
    weekdays,
    startDate: '2027-01-04',
    ...fields,
  };
}
