import { FRIDAY, WEEKDAYS } from '../time/isoDate';
import type { Recurrence, TaskDetails } from './taskSchema';

interface RecurringTemplate extends Omit<TaskDetails, 'title'> {
  /** The key of its title under `planner.recurring.templates`. */
  name: 'quran' | 'kahf' | 'nap' | 'family';
  recurrence: Recurrence;
}

export const RECURRING_TEMPLATES: RecurringTemplate[] = [
  {
    name: 'quran',
    category: 'WORSHIP',
    interval: 'FAJR_SUNRISE',
    relativeStart: { timeName: 'fajr', offsetMin: 20 },
    durationMin: 15,
    recurrence: { weekdays: WEEKDAYS },
  },
  {
    name: 'kahf',
    category: 'WORSHIP',
    interval: 'SUNRISE_DHUHR',
    relativeStart: { timeName: 'dhuhr', offsetMin: -60 },
    durationMin: 30,
    recurrence: { weekdays: [FRIDAY] },
  },
  {
    name: 'nap',
    category: 'REST',
    interval: 'DHUHR_ASR',
    relativeStart: { timeName: 'dhuhr', offsetMin: 30 },
    durationMin: 20,
    recurrence: { weekdays: WEEKDAYS },
  },
  {
    name: 'family',
    category: 'FAMILY',
    interval: 'MAGHRIB_ISHA',
    relativeStart: { timeName: 'maghrib', offsetMin: 20 },
    durationMin: 45,
    recurrence: { weekdays: WEEKDAYS },
  },
];
