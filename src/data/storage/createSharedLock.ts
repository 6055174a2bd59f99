export interface SharedLock {
  /** Calls `operation` synchronously, unless an exclusive operation is waiting or running. */
  runShared<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Calls `operation` after all earlier operations. It must not await the lock itself. */
  runExclusive(operation: () => Promise<void>): Promise<void>;
}

/** A readers-writer lock. */
export function createSharedLock(): SharedLock {
  const sharedOperations = new Set<Promise<unknown>>();
  let exclusiveOperation: Promise<unknown> | undefined;

  return {
    async runShared(operation) {
      while (exclusiveOperation) await exclusiveOperation;
      const result = operation();
      sharedOperations.add(result);
      try {
        return await result;
      } finally {
        sharedOperations.delete(result);
      }
    },

    async runExclusive(operation) {
      while (exclusiveOperation) await exclusiveOperation;
      const result = Promise.allSettled(sharedOperations).then(operation);
      exclusiveOperation = Promise.allSettled([result]).then(() => {
        exclusiveOperation = undefined;
      });
      await exclusiveOperation;
      return result;
    },
  };
}
