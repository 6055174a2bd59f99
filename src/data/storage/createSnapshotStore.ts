import type { RepositorySnapshot, StorageIssue } from './Repository';

export interface SnapshotStore {
  getSnapshot(): RepositorySnapshot;
  subscribe(listener: () => void): () => void;
  setValue(cacheKey: string, value: unknown): void;
  setIssue(cacheKey: string, issue: StorageIssue | undefined): void;
}

/** Holds the repository's observable state. */
export function createSnapshotStore(): SnapshotStore {
  let snapshot: RepositorySnapshot = { values: {}, issues: {} };
  const listeners = new Set<() => void>();

  function publishSnapshot(changes: Partial<RepositorySnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    listeners.forEach((listener) => listener());
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(cacheKey, value) {
      publishSnapshot({ values: { ...snapshot.values, [cacheKey]: value } });
    },
    setIssue(cacheKey, issue) {
      const { [cacheKey]: previousIssue, ...otherIssues } = snapshot.issues;
      if (issue === previousIssue) return;
      publishSnapshot({ issues: issue ? { ...otherIssues, [cacheKey]: issue } : otherIssues });
    },
  };
}
