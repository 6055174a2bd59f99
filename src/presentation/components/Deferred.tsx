import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children just after the first paint. For content that starts below the screen's edge. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
