import { z } from 'zod';

import { locationSchema } from './settingsSchema';

export const deviceStateSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** Most recent first. */
  recentLocations: z.array(locationSchema),
  /** The device's zone when the user last set or confirmed the location. */
  acknowledgedTimezone: z.string().nullable(),
});
