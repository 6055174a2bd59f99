import { useEffect } from 'react';

/** Libraries that sheets, forms and lists share, in the order in which a user tends to need them. */
const LIBRARY_LOADERS = [
  (): unknown => require('react-native-reanimated'),
  (): unknown => require('react-hook-form'),
  (): unknown => require('@hookform/resolvers/zod'),
  (): unknown => require('@shopify/flash-list'),
];

/**
 * Evaluates one library per idle period after Today has painted. That keeps their cost out of both
 * start-up and the first tap that needs them.
 */
export function useLibraryPreload(): void {
  useEffect(() => {
    let idleCallbackId: number;
    function scheduleLoad(index: number): void {
      const loadLibrary = LIBRARY_LOADERS[index];
      if (!loadLibrary) return;
      idleCallbackId = requestIdleCallback(() => {
        loadLibrary();
        scheduleLoad(index + 1);
      });
    }
    scheduleLoad(0);
    return () => cancelIdleCallback(idleCallbackId);
  }, []);
}
