import {
  fastLogSchema,
  moonSightingSchema,
  ramadanStateSchema,
} from '../../core/ramadan/ramadanSchemas';
import { defineDocument, defineRecords } from '../storage/defineCollection';

/** One key holds every year (about 2.5 KB each), because the makeup count needs them all. */
export const fastLogCollection = defineRecords({
  name: 'fastLogs',
  schema: fastLogSchema,
  partitioning: 'none',
});

export const moonSightingCollection = defineRecords({
  name: 'moonSightings',
  schema: moonSightingSchema,
  partitioning: 'none',
});

export const ramadanStateDocument = defineDocument({
  name: 'ramadanState',
  schema: ramadanStateSchema,
  defaultValue: {
    earlierOwedDayCount: 0,
    dismissedSuggestionYear: null,
    dismissedTurnOffYear: null,
  },
});
