import {
  adhkarPreferencesSchema,
  DEFAULT_ADHKAR_FONT_SIZE,
} from '../../core/adhkar/adhkarPreferencesSchema';
import { dhikrCountSchema } from '../../core/adhkar/dhikrCountSchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const dhikrCountCollection = defineRecords({
  name: 'dhikrCounts',
  schema: dhikrCountSchema,
  partitioning: 'month',
  getDate: (dhikrCount) => dhikrCount.date,
});

export const adhkarPreferencesDocument = defineDocument({
  name: 'adhkarPreferences',
  schema: adhkarPreferencesSchema,
  defaultValue: {
    fontSize: DEFAULT_ADHKAR_FONT_SIZE,
    showsTransliteration: null,
    showsMeaning: null,
  },
});
