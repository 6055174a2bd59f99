import { pausePeriodSchema } from '../../core/pause/pausePeriodSchema';
import { defineRecords } from '../storage/defineCollection';

export const pausePeriodCollection = defineRecords({
  name: 'pausePeriods',
  schema: pausePeriodSchema,
  partitioning: 'none',
});
