import type { z } from 'zod';

import type { IsoDate } from '../../core/time/isoDate';
import type { DocumentCollection, RecordCollection, StoredRecord } from './Collection';

type RecordOptions<Item> = { name: string; schema: z.ZodType<Item> } & (
  { partitioning: 'none' } | { partitioning: 'month' | 'day'; getDate: (record: Item) => IsoDate }
);

/** Declares a list of records. Reading keeps the valid records of a partly invalid list. */
export function defineRecords<Item extends StoredRecord>(
  options: RecordOptions<Item>,
): RecordCollection<Item> {
  return {
    ...options,
    kind: 'records',
    isDeviceOnly: false,
    defaultValue: [],
    parse(json) {
      if (!Array.isArray(json)) return { value: [], isIntact: false };
      const records = json.flatMap((item) => options.schema.safeParse(item).data ?? []);
      return { value: records, isIntact: records.length === json.length };
    },
  };
}

interface DocumentOptions<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
  isDeviceOnly?: boolean;
}

/** Declares a single object. Reading gives each absent or invalid field its default. */
export function defineDocument<Value extends object>(
  options: DocumentOptions<Value>,
): DocumentCollection<Value> {
  const { schema, defaultValue } = options;
  return {
    isDeviceOnly: false,
    ...options,
    kind: 'document',
    partitioning: 'none',
    parse(json) {
      if (typeof json !== 'object' || json === null || Array.isArray(json)) {
        return { value: defaultValue, isIntact: false };
      }
      const result = schema.safeParse({ ...defaultValue, ...json });
      if (result.success) return { value: result.data, isIntact: true };

      const invalidFields = new Set(result.error.issues.map((issue) => issue.path[0]));
      const validEntries = Object.entries(json).filter(([field]) => !invalidFields.has(field));
      const repaired = schema.safeParse({ ...defaultValue, ...Object.fromEntries(validEntries) });
      return { value: repaired.data ?? defaultValue, isIntact: false };
    },
  };
}
