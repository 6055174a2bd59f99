import { habitEntrySchema } from '../../core/habits/habitEntrySchema';
import { habitSchema } from '../../core/habits/habitSchema';
import { weeklyReflectionSchema } from '../../core/habits/weeklyReflection';
import { defineRecords } from '../storage/defineCollection';

export const habitCollection = defineRecords({
  name: 'habits',
  schema: habitSchema,
  partitioning: 'none',
});

export const habitEntryCollection = defineRecords({
  name: 'habitEntries',
  schema: habitEntrySchema,
  partitioning: 'month',
  getDate: (entry) => entry.date,
});

export const weeklyReflectionCollection = defineRecords({
  name: 'weeklyReflections',
  schema: weeklyReflectionSchema,
  partitioning: 'month',
  getDate: (reflection) => reflection.weekStart,
});
