import { createContext, use, useCallback, type RefCallback } from 'react';
import type { HostInstance } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { PlannedTask } from '../../../../core/planner/buildPlannerDay';

export interface DragController {
  /** The views to measure at pick-up, by task id or interval. */
  views: Map<string, HostInstance>;
  /** The window position at which the pointer went down. */
  startPointerY: SharedValue<number>;
  /** How far the pointer has moved on the screen. */
  offsetY: SharedValue<number>;
  /** Stays true for the press event that can follow the pointer's release. */
  isDragging(): boolean;
  startDrag(plannedTask: PlannedTask): void;
  endDrag(isCanceled: boolean): void;
}

export const DragContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = use(DragContext);
  if (!controller) throw new Error('useDragController requires a DragScrollView');
  return controller;
}

/** Returns a ref that registers its view for measurement under `key`. */
export function useMeasuredView(key: string): RefCallback<HostInstance> {
  const { views } = useDragController();
  return useCallback(
    (view) => {
      if (view) views.set(key, view);
      else views.delete(key);
    },
    [views, key],
  );
}
