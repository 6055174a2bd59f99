import { useEffect } from 'react';

import type { AnyCollection } from '../../data/storage/Collection';
import type { Services } from '../../domain/services/Services';
import { subscribeToInputs } from '../../domain/subscribeToInputs';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

export interface SyncTask {
  run(services: Services): Promise<void>;
  /** The collections that `run` reads. */
  collections: readonly AnyCollection[];
  /** Lets the screen paint first, and merges a series of changes into one run. */
  delayMs: number;
}

/** Runs `task`, a module constant, when the app opens and after each change of its inputs. */
export function useDebouncedSync(task: SyncTask): void {
  const services = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function requestRun(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void task.run(services).catch(console.error), task.delayMs);
    }
    requestRun();
    const unsubscribe = subscribeToInputs(services, task.collections, requestRun);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, task]);

  // Leaving the app runs it at once, because a pending timer does not fire in the background.
  useAppStateChange(() => void task.run(services).catch(console.error));
}
