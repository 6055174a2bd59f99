import { z } from 'zod';

import { isDateInRange, isoDateSchema, SUPPORTED_DATE_RANGE } from '../time/isoDate';

export const RAMADAN_STATUSES = ['FASTED', 'MISSED', 'EXEMPT'] as const;
export const MAX_EARLIER_OWED_DAYS = 3000;

const supportedDateSchema = isoDateSchema.refine(
  (date) => isDateInRange(date, SUPPORTED_DATE_RANGE),
  'date is outside SUPPORTED_DATE_RANGE',
);

/** Keyed by the Gregorian date, so that a change of `hijriAdjust` never moves or drops a log. */
export const fastLogSchema = z.object({
  id: z.uuid(),
  date: supportedDateSchema,
  status: z.enum([...RAMADAN_STATUSES, 'MAKEUP_DONE']),
});

/** The user's answer to whether Sha'ban or Ramadan ended on the evening of `date`. */
export const moonSightingSchema = z.object({
  id: z.uuid(),
  date: supportedDateSchema,
  hasMonthEnded: z.boolean(),
});

export const ramadanStateSchema = z.object({
  /** Days owed from before the first log. They count as `MISSED`. */
  earlierOwedDayCount: z.int().min(0),
  /** The Hijri year for which the user declined to turn Ramadan mode on. */
  dismissedSuggestionYear: z.int().nullable(),
  /** The Hijri year after whose Ramadan the user declined to turn the mode off. */
  dismissedTurnOffYear: z.int().nullable(),
});

export type FastLog = z.infer<typeof fastLogSchema>;
export type FastStatus = FastLog['status'];
export type MoonSighting = z.infer<typeof moonSightingSchema>;
export type RamadanState = z.infer<typeof ramadanStateSchema>;
