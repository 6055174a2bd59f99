import type { RepositorySnapshot, StorageIssue } from './Repository';

export interface SnapshotStore {
  getSnapshot(): RepositorySnapshot;
  subscribe(listener: () => void): () => void;
  setValue(cacheKey: string, value: unknown): void;
  setIssue(cacheKey: string, issue: StorageIssue | undefined): void;
  /** Replaces the snapshot with what `setValues` sets, in one change after it has finished. */
  rebuildSnapshot(setValues: () => Promise<unknown>): Promise<void>;
}

const EMPTY_SNAPSHOT: RepositorySnapshot = { values: {}, issues: {} };

/** Holds the repository's observable state. */
export function createSnapshotStore(): SnapshotStore {
  let snapshot = EMPTY_SNAPSHOT;
  /** Ahead of `snapshot` during a rebuild, and otherwise the same object. */
  let draft = snapshot;
  let isRebuilding = false;
  const listeners = new Set<() => void>();

  function applyChanges(changes: Partial<RepositorySnapshot>): void {
    draft = { ...draft, ...changes };
    if (isRebuilding) return;
    snapshot = draft;
    listeners.forEach((listener) => listener());
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(cacheKey, value) {
      applyChanges({ values: { ...draft.values, [cacheKey]: value } });
    },
    setIssue(cacheKey, issue) {
      const { [cacheKey]: previousIssue, ...otherIssues } = draft.issues;
      if (issue === previousIssue) return;
      applyChanges({ issues: issue ? { ...otherIssues, [cacheKey]: issue } : otherIssues });
    },
    async rebuildSnapshot(setValues) {
      isRebuilding = true;
      draft = EMPTY_SNAPSHOT;
      await setValues();
      isRebuilding = false;
      applyChanges(draft);
    },
  };
}
