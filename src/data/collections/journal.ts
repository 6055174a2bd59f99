import { journalEntrySchema, journalLockSchema } from '../../core/journal/journalEntrySchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const journalEntryCollection = defineRecords({
  name: 'journalEntries',
  schema: journalEntrySchema,
  partitioning: 'day',
  getDate: (entry) => entry.date,
});

/** Device-only, so that importing a backup cannot turn the lock off. */
export const journalLockDocument = defineDocument({
  name: 'journalLock',
  schema: journalLockSchema,
  defaultValue: { isEnabled: false },
  isDeviceOnly: true,
});
