import { intentionSchema } from '../../core/intention/intentionSchema';
import { prayerLogSchema } from '../../core/prayer/prayerLogSchema';
import { defineRecords } from '../storage/defineCollection';

export const prayerLogCollection = defineRecords({
  name: 'prayerLogs',
  schema: prayerLogSchema,
  partitioning: 'month',
  getDate: (log) => log.date,
});

export const intentionCollection = defineRecords({
  name: 'intentions',
  schema: intentionSchema,
  partitioning: 'month',
  getDate: (intention) => intention.date,
});
