import { z } from 'zod';

import { clockTimeSchema, dateTimeSchema, isoDateSchema } from '../time/isoDate';

export const TASK_CATEGORIES = ['WORK', 'REST', 'FAMILY', 'WORSHIP', 'OTHER'] as const;
export const INTERVALS = [
  'FAJR_SUNRISE',
  'SUNRISE_DHUHR',
  'DHUHR_ASR',
  'ASR_MAGHRIB',
  'MAGHRIB_ISHA',
  'ISHA_FAJR',
] as const;

export const taskSchema = z.object({
  id: z.uuid(),
  date: isoDateSchema,
  title: z.string().min(1),
  category: z.enum(TASK_CATEGORIES),
  interval: z.enum(INTERVALS),
  startTime: clockTimeSchema.optional(),
  durationMin: z.int().min(1).optional(),
  done: z.boolean(),
  createdAt: dateTimeSchema,
});

export type Task = z.infer<typeof taskSchema>;
export type TaskCategory = Task['category'];
export type Interval = Task['interval'];
