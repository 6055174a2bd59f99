import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { countCharacters } from '../text/countCharacters';
import { isoDateSchema } from '../time/isoDate';

export const MAX_INTENTION_LENGTH = 300;

const intentionTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => countCharacters(text) <= MAX_INTENTION_LENGTH,
    'today.intention.tooLong' satisfies ParseKeys,
  );

export const intentionSchema = z.object({
  id: z.uuid(),
  date: isoDateSchema,
  text: intentionTextSchema,
});

export const intentionFormSchema = intentionSchema.pick({ text: true });

export type Intention = z.infer<typeof intentionSchema>;
