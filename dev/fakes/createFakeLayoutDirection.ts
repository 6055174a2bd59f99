import type { LayoutDirection } from '../../src/domain/services/LayoutDirection';
import { createListenerSet } from './createListenerSet';

export interface FakeLayoutDirection extends LayoutDirection {
  subscribe(listener: () => void): () => void;
}

export function createFakeLayoutDirection(): FakeLayoutDirection {
  const { subscribe, notify } = createListenerSet();
  let isRtl = false;
  return {
    isRtl: () => isRtl,
    async setRtl(nextIsRtl) {
      isRtl = nextIsRtl;
      notify();
    },
    subscribe,
  };
}
