/** Receives the completed fraction, from 0 to 1. The work continues when its result settles. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

/** Calls `processBatch` with consecutive slices of `items`, and stops at the first failure. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    const batch = items.slice(startIndex, startIndex + batchSize);
    await processBatch(batch);
    await onProgress?.((startIndex + batch.length) / items.length);
  }
}
