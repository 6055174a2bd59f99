import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';

export const ADHKAR_SESSIONS = ['MORNING', 'EVENING'] as const;

/** In the order of recitation. The identifiers are stored, so they must not be renamed. */
export const DHIKR_IDS = [
  'openingPraise',
  'ayatAlKursi',
  'endOfBaqarah',
  'ikhlas',
  'falaq',
  'nas',
  'dominion',
  'lifeAndDeath',
  'sayyidAlIstighfar',
  'witness',
  'gratitude',
  'health',
  'sufficiency',
  'pardon',
  'knowerOfUnseen',
  'nameOfAllah',
  'contentment',
  'everLiving',
  'goodOfTheDay',
  'fitrah',
  'glorification',
  'tahlilTen',
  'tahlilHundred',
  'numberOfCreation',
  'beneficialKnowledge',
  'repentance',
  'perfectWords',
  'salawat',
] as const;

const MAX_REPEAT_COUNT = 100;

export const dhikrCountSchema = z.object({
  id: z.uuid(),
  dhikrId: z.enum(DHIKR_IDS),
  date: isoDateSchema,
  session: z.enum(ADHKAR_SESSIONS),
  count: z.int().min(0).max(MAX_REPEAT_COUNT),
});

export type DhikrCount = z.infer<typeof dhikrCountSchema>;
export type DhikrId = DhikrCount['dhikrId'];
export type AdhkarSession = DhikrCount['session'];
/** Identifies one recitation of a list. */
export type AdhkarListKey = Pick<DhikrCount, 'date' | 'session'>;
