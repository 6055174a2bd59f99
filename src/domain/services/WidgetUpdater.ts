import type { WidgetTimeline } from '../../core/widgets/WidgetViewModel';

export interface WidgetUpdater {
  /** True if the system shows later entries by itself. Otherwise only the first one is used. */
  supportsTimeline: boolean;
  /** Replaces the content of every home-screen widget. */
  update(timeline: WidgetTimeline): Promise<void>;
}
