import { TIME_NAME_BY_PRAYER } from '../../core/prayer/prayerNames';
import type { AdhanAudio } from '../../core/reminders/adhanAudioSchema';
import { getMinutesBefore, selectAlarmSound } from '../../core/reminders/alarmRules';
import type {
  ReminderNotification,
  ReminderOccurrence,
} from '../../core/reminders/reminderNotificationSchema';
import type { Settings } from '../../core/settings/settingsSchema';
import { adhanAudioDocument } from '../../data/collections/reminders';
import { settingsDocument } from '../../data/collections/settings';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import type { Services } from '../services/Services';

export interface NotificationContext {
  settings: Settings;
  audio: AdhanAudio;
  formatters: Formatters;
}

/** Rejects if the storage cannot be read. */
export async function loadNotificationContext({
  repository,
  deviceLocale,
}: Services): Promise<NotificationContext> {
  const [settings, audio] = await Promise.all([
    repository.load(settingsDocument),
    repository.load(adhanAudioDocument),
  ]);
  return { settings, audio, formatters: createFormatters(deviceLocale, settings) };
}

function createText(
  occurrence: ReminderOccurrence,
  { settings, formatters }: NotificationContext,
): { title: string; body: string } {
  const { t, formatTime, formatTimeName } = formatters;
  const { reminderType, origin, prayer, date, prayerTimestampMs } = occurrence;
  if (origin === 'TEST' || reminderType === 'REFRESH') {
    const key = origin === 'TEST' ? 'test' : 'refresh';
    return {
      title: t(`reminders.notification.${key}.title`),
      body: t(`reminders.notification.${key}.body`),
    };
  }
  const time = formatTime(prayerTimestampMs);
  if (reminderType === 'SUHOOR') {
    return { title: t('reminders.suhoor'), body: t('reminders.suhoorEnds', { time }) };
  }
  const name = formatTimeName(TIME_NAME_BY_PRAYER[prayer], date);
  const minutesBefore = getMinutesBefore(occurrence);
  return {
    title:
      minutesBefore > 0
        ? t('reminders.notification.upcoming', { name, count: minutesBefore })
        : t('reminders.notification.begun', { name }),
    body: [time, settings.placeName].filter(Boolean).join(' · '),
  };
}

export function createNotification(
  occurrence: ReminderOccurrence,
  context: NotificationContext,
): ReminderNotification {
  return {
    ...occurrence,
    ...createText(occurrence, context),
    hasSound: selectAlarmSound(occurrence, context.settings, context.audio).kind !== 'SILENT',
  };
}
