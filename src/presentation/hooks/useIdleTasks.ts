import { useEffect } from 'react';

/** Runs one of `tasks` per idle period after the caller has painted, and again when they change. */
export function useIdleTasks(tasks: readonly (() => unknown)[]): void {
  useEffect(() => {
    let idleCallbackId: number;
    function scheduleTask(index: number): void {
      const runTask = tasks[index];
      if (!runTask) return;
      idleCallbackId = requestIdleCallback(() => {
        runTask();
        scheduleTask(index + 1);
      });
    }
    scheduleTask(0);
    return () => cancelIdleCallback(idleCallbackId);
  }, [tasks]);
}
