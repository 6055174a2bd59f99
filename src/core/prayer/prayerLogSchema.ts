import { z } from 'zod';

import { dateTimeSchema, isoDateSchema } from '../time/isoDate';
import { PRAYERS } from './prayerNames';

export const prayerLogSchema = z.object({
  id: z.uuid(),
  date: isoDateSchema,
  prayer: z.enum(PRAYERS),
  prayed: z.boolean(),
  loggedAt: dateTimeSchema,
});

export type PrayerLog = z.infer<typeof prayerLogSchema>;
