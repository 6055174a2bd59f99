import { StorageError } from './StorageError';

export const WRITE_RETRY_DELAY_MS = 5000;

type Write = () => Promise<void>;

export interface WriteQueue {
  /** Starts `write` at once, or after the running write of `key` in place of any waiting one. */
  enqueue(key: string, write: Write): void;
  /** Retries failed writes and waits for all writes. Rejects if one fails. */
  flush(): Promise<void>;
  /** Drops the waiting and failed writes, and waits for the running ones. */
  discard(): Promise<void>;
}

/** Runs the writes of each key in order, and retries a failed write until it succeeds. */
export function createWriteQueue(onResult: (key: string, hasFailed: boolean) => void): WriteQueue {
  const pendingWrites = new Map<string, Write>();
  const runningDrains = new Map<string, Promise<boolean>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to whether the newest write of `key` succeeded. */
  async function drainKey(key: string): Promise<boolean> {
    try {
      for (let write = pendingWrites.get(key); write; write = pendingWrites.get(key)) {
        await write();
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      }
    } catch {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(drainAllKeys, WRITE_RETRY_DELAY_MS);
    }
    runningDrains.delete(key);
    if (pendingWrites.size === 0) clearTimeout(retryTimer);
    const hasFailed = pendingWrites.has(key);
    onResult(key, hasFailed);
    return !hasFailed;
  }

  function startDrain(key: string): Promise<boolean> {
    const drain = runningDrains.get(key) ?? drainKey(key);
    runningDrains.set(key, drain);
    return drain;
  }

  function drainAllKeys(): Promise<boolean[]> {
    return Promise.all([...pendingWrites.keys()].map(startDrain));
  }

  return {
    enqueue(key, write) {
      pendingWrites.set(key, write);
      void startDrain(key);
    },
    async discard() {
      pendingWrites.clear();
      clearTimeout(retryTimer);
      await Promise.all(runningDrains.values());
    },
    async flush() {
      if ((await drainAllKeys()).includes(false)) {
        const keys = [...pendingWrites.keys()].join(', ');
        throw new StorageError('WRITE_FAILED', `could not write ${keys}`);
      }
    },
  };
}
