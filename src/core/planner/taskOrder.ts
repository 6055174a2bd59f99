import type { Task } from './taskSchema';

export function getSortOrder({ sortOrder, createdAt }: Task): number {
  return sortOrder ?? Date.parse(createdAt);
}

/**
 * Inserts `task` at `index` of the ordered `siblings`. Returns `task` with its new `sortOrder`,
 * and the siblings whose `sortOrder` must increase to stay behind it.
 */
export function insertTask(task: Task, siblings: Task[], index: number): [Task, ...Task[]] {
  const previousTask = siblings[index - 1];
  const sortOrder = previousTask
    ? getSortOrder(previousTask) + 1
    : getSortOrder(siblings[0] ?? task) - 1;
  const shiftedSiblings = siblings.slice(index).flatMap((sibling, offset) => {
    const minSortOrder = sortOrder + offset + 1;
    return getSortOrder(sibling) < minSortOrder ? [{ ...sibling, sortOrder: minSortOrder }] : [];
  });
  return [{ ...task, sortOrder }, ...shiftedSiblings];
}
