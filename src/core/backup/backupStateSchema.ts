import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';

export const backupStateSchema = z.object({ lastExportDate: isoDateSchema.nullable() });
