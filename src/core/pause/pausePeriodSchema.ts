import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';

export const pausePeriodSchema = z.object({
  id: z.uuid(),
  startDate: isoDateSchema,
  /** The last paused date, or null until the user resumes. */
  endDate: isoDateSchema.nullable(),
  pausesReminders: z.boolean(),
  pausesHabits: z.boolean(),
});

export type PausePeriod = z.infer<typeof pausePeriodSchema>;
