import {
  matchesFilter,
  type JournalFilter,
  type JournalRecord,
} from '../../core/journal/journalSearch';
import type { RecordCollection } from '../../data/storage/Collection';
import { getRecordPartition } from '../../data/storage/partitions';
import type { Repository } from '../../data/storage/Repository';

const PAGE_RECORD_COUNT = 30;
const BATCH_SIZE = 32;
/** The delay after a batch with matches, in which they render. */
export const RENDER_DELAY_MS = 80;

export type JournalCollection = RecordCollection<JournalRecord>;

export interface ScanResult {
  collection: JournalCollection;
  filter: JournalFilter;
  /** The matching records, newest first. */
  records: readonly JournalRecord[];
  /** The oldest partition that was read. Undefined when no partition remains. */
  cursor: string | undefined;
  hasFailedRead: boolean;
}

export interface JournalScan {
  /** Continues until a further page of records matches, or no partition remains. */
  loadMore(): void;
  cancel(): void;
}

export interface ScanSource {
  repository: Repository;
  collection: JournalCollection;
  getPartitions(): Promise<string[]>;
}

/** Lists the partitions once for all scans. Later additions reach the list through the cache. */
export function createScanSource(
  repository: Repository,
  collection: JournalCollection,
): ScanSource {
  let partitions: Promise<string[]> | undefined;
  return {
    repository,
    collection,
    getPartitions: () => (partitions ??= repository.listPartitions(collection)),
  };
}

/** Reads partitions from the newest to the oldest, without adding them to the cache. */
export function startJournalScan(
  { repository, collection, getPartitions }: ScanSource,
  filter: JournalFilter,
  onResult: (result: ScanResult) => void,
): JournalScan {
  let remainingPartitions: string[] | undefined;
  let records: JournalRecord[] = [];
  let targetRecordCount = 0;
  let hasFailedRead = false;
  let isRunning = false;
  let isCancelled = false;

  function recordFailure(): never[] {
    hasFailedRead = true;
    return [];
  }

  async function listPartitions(): Promise<string[]> {
    const { endDate } = filter;
    const partitions = await getPartitions().catch(recordFailure);
    return partitions.filter((partition) => !endDate || partition <= endDate).reverse();
  }

  async function scanBatch(): Promise<void> {
    const isFirstBatch = !remainingPartitions;
    remainingPartitions ??= await listPartitions();
    const batch = remainingPartitions.splice(0, BATCH_SIZE);
    const values = await Promise.all(
      batch.map((partition) => repository.read(collection, partition).catch(recordFailure)),
    );
    if (isCancelled) return;
    const matches = selectMatches(values, filter);
    const cursor = remainingPartitions.length > 0 ? batch.at(-1) : undefined;
    records = [...records, ...matches];
    if (isFirstBatch || matches.length > 0 || cursor === undefined) {
      onResult({ collection, filter, records, cursor, hasFailedRead });
    }
  }

  async function scanPage(): Promise<void> {
    isRunning = true;
    while (
      !isCancelled &&
      remainingPartitions?.length !== 0 &&
      records.length < targetRecordCount
    ) {
      const previousCount = records.length;
      await scanBatch();
      // Yields to rendering and input between batches.
      const delayMs = records.length > previousCount ? RENDER_DELAY_MS : 0;
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    }
    isRunning = false;
  }

  function loadMore(): void {
    targetRecordCount = records.length + PAGE_RECORD_COUNT;
    if (!isRunning) void scanPage();
  }

  loadMore();
  return { loadMore, cancel: () => void (isCancelled = true) };
}

function compareDatesDescending(first: JournalRecord, second: JournalRecord): number {
  return Number(second.date > first.date) - Number(second.date < first.date);
}

/** Within a date, the record that was added last comes first. */
function selectMatches(
  partitionValues: (readonly JournalRecord[])[],
  filter: JournalFilter,
): JournalRecord[] {
  return partitionValues
    .flat()
    .filter((record) => matchesFilter(record, filter))
    .reverse()
    .sort(compareDatesDescending);
}

/**
 * Applies edits to a scan's records without repeating the scan. Every edit passes through the
 * cache, so a partition of `cachedPartitions` replaces what the scan read from it.
 */
export function mergeCachedPartitions(
  { collection, filter, records, cursor = '' }: ScanResult,
  cachedPartitions: Readonly<Record<string, readonly JournalRecord[]>>,
): JournalRecord[] {
  const cachedValues = Object.entries(cachedPartitions)
    .filter(([partition]) => partition >= cursor)
    .map(([, value]) => value);
  return [
    ...records.filter((record) => !(getRecordPartition(collection, record) in cachedPartitions)),
    ...selectMatches(cachedValues, filter),
  ].sort(compareDatesDescending);
}
