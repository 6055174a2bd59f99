import type { HostInstance } from 'react-native';

import type { ViewFrame } from './dropTargets';

export const EMPTY_FRAME: ViewFrame = { top: 0, width: 0, height: 0 };

/** Resolves to the frame of `view` inside `ancestor`, or to an empty frame if either is unmounted. */
export function measureView(
  view: HostInstance | undefined,
  ancestor: HostInstance | null,
): Promise<ViewFrame> {
  return new Promise((resolve) => {
    if (!view || !ancestor) return resolve(EMPTY_FRAME);
    view.measureLayout(
      ancestor,
      (_left, top, width, height) => resolve({ top, width, height }),
      () => resolve(EMPTY_FRAME),
    );
  });
}
