import { isRtlLanguage } from '../../core/i18n/languages';
import type { PlannedTask, PlannerDay } from '../../core/planner/buildPlannerDay';
import { getEventSlot, isSameSlot } from '../../core/planner/intervals';
import {
  findCurrentEvent,
  findNextPrayer,
  listPrayerEvents,
  type PrayerEvent,
} from '../../core/prayer/prayerTimeline';
import {
  hasLocation,
  type LocatedSettings,
  type Settings,
} from '../../core/settings/settingsSchema';
import { getZonedDate } from '../../core/time/zonedTime';
import { resolveWidgetTheme, WIDGET_PALETTES } from '../../core/widgets/widgetThemes';
import type { WidgetViewModel, WidgetViewModels } from '../../core/widgets/WidgetViewModel';
import type { Formatters } from '../i18n/createFormatters';
import { formatInterval } from '../planner/formatInterval';

const TODAY_URL = 'bayn://';
const PLANNER_URL = 'bayn://planner';
/** More rows than any widget shows. */
const MAX_TASK_COUNT = 20;

export interface WidgetContext<SettingsType = Settings> {
  settings: SettingsType;
  formatters: Formatters;
}

type Content = Partial<WidgetViewModel> & Pick<WidgetViewModel, 'heading' | 'accessibilityLabel'>;

function createViewModel(
  { settings, formatters }: WidgetContext,
  content: Content,
): WidgetViewModel {
  return {
    url: TODAY_URL,
    isRtl: isRtlLanguage(formatters.language),
    palette: WIDGET_PALETTES[resolveWidgetTheme(settings)],
    caption: '',
    headline: '',
    headlinePeriod: '',
    times: [],
    tasks: [],
    message: '',
    ...content,
  };
}

function createPrompt(context: WidgetContext, heading: string, message: string): WidgetViewModels {
  const prompt = createViewModel(context, {
    heading,
    message,
    accessibilityLabel: `${heading} ${message}`,
  });
  return {
    NextPrayer: prompt,
    PrayerTimes: prompt,
    IntervalTasks: { ...prompt, url: PLANNER_URL },
  };
}

/** Shown once a timeline has run out, in place of times that would be wrong. */
export function buildExpiredViewModels(context: WidgetContext): WidgetViewModels {
  const { t } = context.formatters;
  return createPrompt(context, t('widgets.openApp'), t('widgets.expired'));
}

function formatEvent(
  { formatTime, formatTimeName }: Formatters,
  event: PrayerEvent,
): { name: string; time: string } {
  return { name: formatTimeName(event.timeName, event.date), time: formatTime(event.instantMs) };
}

function buildPrayerContents(
  { settings, formatters }: WidgetContext<LocatedSettings>,
  nowMs: number,
): [nextPrayer: Content, prayerTimes: Content] {
  const { t, formatHijriDate, formatTimeName, formatTimeParts } = formatters;
  const separator = t('common.listSeparator');
  const nextPrayer = findNextPrayer(nowMs, settings);
  const { name, time } = formatEvent(formatters, nextPrayer);
  const { digits, period } = formatTimeParts(nextPrayer.instantMs);
  const header = { heading: name, headline: digits, headlinePeriod: period ?? '' };
  const headerLabel = `${t('widgets.names.NextPrayer')}: ${name} ${time}`;
  const message = t(
    'widgets.followingPrayer',
    formatEvent(formatters, findNextPrayer(nextPrayer.instantMs, settings)),
  );

  const today = getZonedDate(nowMs, settings.timezone);
  const caption = formatHijriDate(today);
  const times = listPrayerEvents({ start: today, end: today }, settings).map((event) => ({
    name: formatTimeName(event.timeName, today),
    digits: formatTimeParts(event.instantMs).digits,
    isNext: event.instantMs === nextPrayer.instantMs,
  }));
  const timeLabels = times.map((item) => `${item.name} ${item.digits}`);

  return [
    { ...header, message, accessibilityLabel: [headerLabel, message].join(separator) },
    {
      ...header,
      caption,
      times,
      accessibilityLabel: [headerLabel, caption, ...timeLabels].join(separator),
    },
  ];
}

function buildTaskContent(
  { settings, formatters }: WidgetContext<LocatedSettings>,
  nowMs: number,
  plannerDay: PlannerDay | undefined,
): Content | undefined {
  const { t, formatTime } = formatters;
  const slot = getEventSlot(findCurrentEvent(nowMs, settings));
  const interval = plannerDay?.intervals.find((other) => isSameSlot(other, slot));
  if (!interval) return undefined;

  const heading = formatInterval(formatters, slot);
  const caption = t('widgets.until', { time: formatTime(interval.endMs) });
  // Few rows fit, so finished tasks go last.
  const isOpen = ({ task }: PlannedTask): boolean => !task.done;
  const plannedTasks = [
    ...interval.tasks.filter(isOpen),
    ...interval.tasks.filter((task) => !isOpen(task)),
  ];
  const tasks = plannedTasks.slice(0, MAX_TASK_COUNT).map(({ task, startMs }, index) => {
    const taskCount = plannedTasks.length - index;
    return {
      title: task.title,
      startTime: startMs === undefined ? '' : formatTime(startMs),
      isDone: task.done,
      overflowLabel: taskCount > 1 ? t('widgets.hiddenTasks', { taskCount }) : '',
    };
  });
  const message = tasks.length === 0 ? t('widgets.noTasks') : '';
  const taskLabels = tasks.map(({ title, isDone }) =>
    isDone ? t('widgets.doneTask', { title }) : title,
  );
  const accessibilityLabel = [heading, caption, message, ...taskLabels]
    .filter(Boolean)
    .join(t('common.listSeparator'));
  return { url: PLANNER_URL, heading, caption, tasks, message, accessibilityLabel };
}

/**
 * Builds what each widget shows at `nowMs`, for Android, iOS and the preview. `plannerDay` is the
 * planner day that contains `nowMs`, or undefined if its tasks could not be read.
 */
export function buildWidgetViewModels(
  context: WidgetContext,
  nowMs: number,
  plannerDay: PlannerDay | undefined,
): WidgetViewModels {
  const { settings, formatters } = context;
  if (!hasLocation(settings)) {
    const { t } = formatters;
    return createPrompt(context, t('common.noLocation.action'), t('widgets.noLocation'));
  }
  const [nextPrayer, prayerTimes] = buildPrayerContents({ settings, formatters }, nowMs);
  const taskContent = buildTaskContent({ settings, formatters }, nowMs, plannerDay);
  return {
    NextPrayer: createViewModel(context, nextPrayer),
    PrayerTimes: createViewModel(context, prayerTimes),
    IntervalTasks: taskContent
      ? createViewModel(context, taskContent)
      : buildExpiredViewModels(context).IntervalTasks,
  };
}
