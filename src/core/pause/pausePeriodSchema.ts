import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';

export const pauseFormSchema = z
  .object({
    startDate: isoDateSchema,
    /** The last paused date, or null until the user resumes. */
    endDate: isoDateSchema.nullable(),
    pausesReminders: z.boolean(),
    pausesHabits: z.boolean(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'pause.errors.endBeforeStart' satisfies ParseKeys,
  })
  .refine(({ pausesReminders, pausesHabits }) => pausesReminders || pausesHabits, {
    path: ['pausesHabits'],
    error: 'pause.errors.noTarget' satisfies ParseKeys,
  });

export const pausePeriodSchema = pauseFormSchema.safeExtend({ id: z.uuid() });

export type PauseFields = z.infer<typeof pauseFormSchema>;
export type PausePeriod = z.infer<typeof pausePeriodSchema>;
