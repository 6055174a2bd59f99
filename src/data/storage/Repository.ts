import type { Collection, ParsedValue } from './Collection';
import type { DocumentPatch, SlotContent } from './slots';

export type StorageIssue = 'READ_FAILED' | 'CORRUPT' | 'WRITE_FAILED' | 'NEWER_VERSION';

/** Immutable. Both maps are keyed by `getCacheKey`. */
export interface RepositorySnapshot {
  /** Loaded values, and the default of each value whose read failed. */
  values: Readonly<Record<string, unknown>>;
  issues: Readonly<Record<string, StorageIssue>>;
}

export interface ValueAccess {
  /** Reads a value into the cache, once. Rejects if the read fails. */
  load<Value>(collection: Collection<Value>, partition?: string): Promise<Value>;
  /** Like `read`, and also tells whether invalid parts of the stored value were left out. */
  readParsed<Value>(collection: Collection<Value>, partition: string): Promise<ParsedValue<Value>>;
  /**
   * Replaces a value and starts writing it. The change is synchronous on a loaded partition. On
   * any other it awaits the read first, and rejects if that fails. `flush` awaits the write.
   */
  update<Value>(
    collection: Collection<Value>,
    partition: string,
    getNextValue: (value: Value) => Value,
  ): Promise<void>;
  /** Returns the partitions that hold records, in ascending order. */
  listPartitions(collection: Collection<unknown>): Promise<string[]>;
  /** Waits until every change is stored. Rejects if a write fails. */
  flush(): Promise<void>;
  /** Repeats failed reads and writes, and rewrites corrupt values with their valid parts. */
  resolveIssues(): Promise<void>;
  getSnapshot(): RepositorySnapshot;
  /** Calls `listener` after each change of the snapshot. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** While `replaceData`, `restorePreviousData` or `eraseAll` runs, other calls wait for its result. */
export interface Repository extends ValueAccess {
  /** Like `load`, but leaves the cache unchanged. For scans over many partitions. */
  read<Value>(collection: Collection<Value>, partition?: string): Promise<Value>;
  /** Atomically replaces all but the device-only values. The replaced values become the previous data. */
  replaceData(content: SlotContent, patch: DocumentPatch): Promise<void>;
  hasPreviousData(): Promise<boolean>;
  /** Atomically swaps the current and the previous data. */
  restorePreviousData(patch: DocumentPatch): Promise<void>;
  /** Removes every key, and drops changes that are not stored yet. */
  eraseAll(): Promise<void>;
}
