import { findPausePeriod } from '../../core/pause/findPausePeriod';
import type { PausePeriod } from '../../core/pause/pausePeriodSchema';
import { buildReminderSchedule } from '../../core/reminders/buildReminderSchedule';
import { getScheduleWindow } from '../../core/reminders/getScheduleWindow';
import { listPrayerReminders } from '../../core/reminders/prayerReminderSchema';
import type {
  ReminderNotification,
  ReminderOccurrence,
} from '../../core/reminders/reminderNotificationSchema';
import type { Settings } from '../../core/settings/settingsSchema';
import { addDays, MINUTE_MS, type IsoDate } from '../../core/time/isoDate';
import { pausePeriodCollection } from '../../data/collections/pause';
import { reminderPreferencesDocument } from '../../data/collections/reminders';
import { settingsDocument } from '../../data/collections/settings';
import { SINGLE_PARTITION } from '../../data/storage/Collection';
import { StorageError } from '../../data/storage/StorageError';
import { getCacheKey } from '../../data/storage/storageKeys';
import { loadSuhoorDates } from '../ramadan/loadSuhoorDates';
import type { Services } from '../services/Services';
import { createNotification, loadNotificationContext } from './createNotification';
import { enqueueSchedulerTask } from './enqueueSchedulerTask';

const REFRESH_NOTICE_DELAY_MS = 30 * MINUTE_MS;

/** A corrupt document loads with defaults in place of the user's choices. */
function hasCorruptSettings({ repository }: Services): boolean {
  const { issues } = repository.getSnapshot();
  return [settingsDocument, reminderPreferencesDocument].some(
    (document) => issues[getCacheKey(document, SINGLE_PARTITION)] === 'CORRUPT',
  );
}

async function loadWindowSuhoorDates(
  services: Services,
  settings: Settings,
  pausePeriods: readonly PausePeriod[],
): Promise<IsoDate[]> {
  if (settings.suhoorAlarmMinutes === null) return [];
  const { dates } = getScheduleWindow(services.clock.getNowMs(), settings.timezone, pausePeriods);
  const [start, end] = [dates[0], dates.at(-1)];
  return start && end ? loadSuhoorDates(services, { start, end }) : [];
}

/** Adds the notice that asks the user to open the app, unless an open-ended pause follows. */
function appendRefreshNotice(
  occurrences: ReminderOccurrence[],
  pausePeriods: readonly PausePeriod[],
): ReminderOccurrence[] {
  const last = occurrences.at(-1);
  if (!last) return occurrences;
  const nextPause = findPausePeriod(pausePeriods, addDays(last.date, 1), 'pausesReminders');
  if (nextPause?.endDate === null) return occurrences;
  const triggerTimestampMs = last.prayerTimestampMs + REFRESH_NOTICE_DELAY_MS;
  return [...occurrences, { ...last, id: 'refresh', reminderType: 'REFRESH', triggerTimestampMs }];
}

async function loadSchedule(services: Services): Promise<ReminderNotification[]> {
  const { repository, scheduler, clock } = services;
  const [context, preferences, pausePeriods] = await Promise.all([
    loadNotificationContext(services),
    repository.load(reminderPreferencesDocument),
    repository.load(pausePeriodCollection),
  ]);
  const occurrences = buildReminderSchedule({
    suhoorDates: await loadWindowSuhoorDates(services, context.settings, pausePeriods),
    nowMs: clock.getNowMs(),
    settings: context.settings,
    reminders: listPrayerReminders(preferences),
    pausePeriods,
    maxReminderCount: scheduler.maxReminderCount,
  }).map((reminder): ReminderOccurrence => ({ ...reminder, origin: 'SCHEDULE' }));
  return (
    scheduler.canRunInBackground ? occurrences : appendRefreshNotice(occurrences, pausePeriods)
  ).map((occurrence) => createNotification(occurrence, context));
}

/**
 * Brings the system's triggers in line with the stored data. Calls are serialised and idempotent,
 * and need no UI. If the data cannot be read, the triggers stay as they are.
 */
export function rescheduleReminders(services: Services): Promise<void> {
  return enqueueSchedulerTask(services, async () => {
    try {
      const notifications = await loadSchedule(services);
      if (!hasCorruptSettings(services)) await services.scheduler.scheduleAll(notifications);
    } catch (error) {
      // The repository reports a failed read to the user.
      if (!(error instanceof StorageError)) throw error;
    }
  });
}
