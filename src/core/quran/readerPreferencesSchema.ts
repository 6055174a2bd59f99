import { z } from 'zod';

/** Percentages of the default text size. */
export const TEXT_SCALE = { min: 80, max: 180, step: 10, default: 100 };

export const readerPreferencesSchema = z.object({
  textScalePercent: z.int().min(TEXT_SCALE.min).max(TEXT_SCALE.max),
});
