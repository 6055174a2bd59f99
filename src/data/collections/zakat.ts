import {
  mapAmountFields,
  zakatDraftSchema,
  zakatEstimateSchema,
} from '../../core/zakat/zakatSchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const zakatEstimateCollection = defineRecords({
  name: 'zakatEstimates',
  schema: zakatEstimateSchema,
  partitioning: 'none',
});

export const zakatDraftDocument = defineDocument({
  name: 'zakatDraft',
  schema: zakatDraftSchema,
  defaultValue: { ...mapAmountFields(() => ''), currency: null },
});
