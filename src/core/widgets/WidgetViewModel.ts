import type { WidgetPalette } from './widgetThemes';

/** These name the native widget classes. Renaming one removes it from users' home screens. */
export const WIDGET_NAMES = ['NextPrayer', 'PrayerTimes', 'IntervalTasks'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetTime {
  name: string;
  /** Without AM or PM, for which six columns leave no room. */
  digits: string;
  isNext: boolean;
}

export interface WidgetTask {
  title: string;
  startTime: string;
  isDone: boolean;
  /** Replaces this row if it is the last that fits. Empty on the final task. */
  overflowLabel: string;
}

/**
 * One widget at one instant, formatted. A layout omits each empty string or list. No field is null
 * or undefined, because iOS stores the model in a property list.
 */
export interface WidgetViewModel {
  /** The deep link that a tap opens. */
  url: string;
  isRtl: boolean;
  palette: WidgetPalette;
  accessibilityLabel: string;
  heading: string;
  /** At the end of the heading's row. */
  caption: string;
  /** The digits of the large time. */
  headline: string;
  /** AM or PM, after `headline`. */
  headlinePeriod: string;
  times: WidgetTime[];
  tasks: WidgetTask[];
  /** The last text, which can wrap. */
  message: string;
}

export type WidgetViewModels = Record<WidgetName, WidgetViewModel>;

export interface WidgetTimelineEntry {
  startMs: number;
  viewModels: WidgetViewModels;
}

/** In chronological order. The first entry starts now. */
export type WidgetTimeline = [WidgetTimelineEntry, ...WidgetTimelineEntry[]];
