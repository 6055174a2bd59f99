import type { WidgetTimeline } from '../../src/core/widgets/WidgetViewModel';
import type { WidgetUpdater } from '../../src/domain/services/WidgetUpdater';

export interface FakeWidgetUpdater extends WidgetUpdater {
  /** The argument of the latest update. */
  timeline: WidgetTimeline | undefined;
  updateCount: number;
}

export function createFakeWidgetUpdater(): FakeWidgetUpdater {
  const updater: FakeWidgetUpdater = {
    supportsTimeline: true,
    timeline: undefined,
    updateCount: 0,
    async update(timeline) {
      updater.timeline = timeline;
      updater.updateCount += 1;
    },
  };
  return updater;
}
