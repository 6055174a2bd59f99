import type { PlannerDay } from '../../core/planner/buildPlannerDay';
import { findCurrentEvent } from '../../core/prayer/prayerTimeline';
import {
  hasLocation,
  type LocatedSettings,
  type Settings,
} from '../../core/settings/settingsSchema';
import { DAY_MS, type IsoDate } from '../../core/time/isoDate';
import { listChangeInstants } from '../../core/widgets/listChangeInstants';
import type { WidgetTimeline, WidgetTimelineEntry } from '../../core/widgets/WidgetViewModel';
import { settingsDocument } from '../../data/collections/settings';
import { StorageError } from '../../data/storage/StorageError';
import { createFormatters } from '../i18n/createFormatters';
import { loadPlannerDay } from '../planner/loadPlannerDay';
import type { Services } from '../services/Services';
import { buildExpiredViewModels, buildWidgetViewModels } from './buildWidgetViewModels';

const TIMELINE_DURATION_MS = 7 * DAY_MS;

/** The repository reports a failed read to the user itself. */
function ignoreStorageError(error: unknown): undefined {
  if (!(error instanceof StorageError)) throw error;
}

async function loadTimeline(services: Services, settings: Settings): Promise<WidgetTimeline> {
  const nowMs = services.clock.getNowMs();
  const context = { settings, formatters: createFormatters(services.deviceLocale, settings) };
  if (!hasLocation(settings)) {
    return [{ startMs: nowMs, viewModels: buildWidgetViewModels(context, nowMs, undefined) }];
  }

  const locatedSettings: LocatedSettings = settings;
  const plannerDays = new Map<IsoDate, Promise<PlannerDay | undefined>>();
  async function loadEntry(startMs: number): Promise<WidgetTimelineEntry> {
    const { date } = findCurrentEvent(startMs, locatedSettings);
    if (!plannerDays.has(date)) {
      plannerDays.set(
        date,
        loadPlannerDay(services, date, locatedSettings).catch(ignoreStorageError),
      );
    }
    return {
      startMs,
      viewModels: buildWidgetViewModels(context, startMs, await plannerDays.get(date)),
    };
  }

  const currentEntry = await loadEntry(nowMs);
  if (!services.widgetUpdater.supportsTimeline) return [currentEntry];
  const endMs = nowMs + TIMELINE_DURATION_MS;
  const laterEntries = await Promise.all(
    listChangeInstants({ startMs: nowMs, endMs }, settings).map(loadEntry),
  );
  return [
    currentEntry,
    ...laterEntries,
    { startMs: endMs, viewModels: buildExpiredViewModels(context) },
  ];
}

/** Redraws every widget from the stored data. If the settings cannot be read, none changes. */
export async function updateWidgets(services: Services): Promise<void> {
  const settings = await services.repository.load(settingsDocument).catch(ignoreStorageError);
  if (settings) await services.widgetUpdater.update(await loadTimeline(services, settings));
}
