import { DEFAULT_PRESET_ID } from '../../core/tasbih/tasbihCounters';
import { tasbihPreferencesSchema, tasbihSessionSchema } from '../../core/tasbih/tasbihSchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const tasbihSessionCollection = defineRecords({
  name: 'tasbihSessions',
  schema: tasbihSessionSchema,
  partitioning: 'none',
});

export const tasbihPreferencesDocument = defineDocument({
  name: 'tasbihPreferences',
  schema: tasbihPreferencesSchema,
  defaultValue: { selectedKey: DEFAULT_PRESET_ID, pulsesOnEveryTap: false },
});
