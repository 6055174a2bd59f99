import type { z } from 'zod';

import type { IsoDate } from '../../core/time/isoDate';

/** The partition of a collection that is stored under one key. */
export const SINGLE_PARTITION = 'all';

export type Partitioning = 'none' | 'month' | 'day';

export interface ParsedValue<Value> {
  value: Value;
  /** False if an invalid record or field was left out of `value`. */
  isIntact: boolean;
}

/** Declares how one kind of data is stored. `Value` is the content of one storage key. */
export interface Collection<Value> {
  name: string;
  partitioning: Partitioning;
  /** Device-only values are stored outside the slots, and are neither exported nor imported. */
  isDeviceOnly: boolean;
  defaultValue: Value;
  parse(json: unknown): ParsedValue<Value>;
}

export interface StoredRecord {
  id: string;
}

/** A list of records, split over keys by date unless `partitioning` is `none`. */
export interface RecordCollection<Item extends StoredRecord> extends Collection<readonly Item[]> {
  kind: 'records';
  schema: z.ZodType<Item>;
  getDate?(record: Item): IsoDate;
}

/** A single object, such as the settings. */
export interface DocumentCollection<Value extends object> extends Collection<Value> {
  kind: 'document';
  schema: z.ZodType<Value>;
}

export type AnyCollection = RecordCollection<StoredRecord> | DocumentCollection<object>;
