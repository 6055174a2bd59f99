import type { Settings } from '../settings/settingsSchema';
import { MINUTE_MS, type IsoDate } from '../time/isoDate';
import type { AdhanAudio, Recording, RecordingSlot } from './adhanAudioSchema';
import type { ReminderOccurrence } from './reminderNotificationSchema';

export const SNOOZE_MINUTES = 5;
const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;
const MIN_SUHOOR_LEAD_MS = MINUTE_MS;
const MAX_ALARM_DELAY_MS = 10 * MINUTE_MS;

export type ReminderAction = 'STOP' | 'SNOOZE' | 'PRAYED';

export type AlarmSound =
  { kind: 'SILENT' } | { kind: 'CHIME' } | { kind: 'RECORDING'; recording: Recording };

export function isAlarm({ reminderType }: Pick<ReminderOccurrence, 'reminderType'>): boolean {
  return reminderType === 'ADHAN' || reminderType === 'SUHOOR';
}

export function isAlarmLate({ triggerTimestampMs }: ReminderOccurrence, nowMs: number): boolean {
  return nowMs - triggerTimestampMs > MAX_ALARM_DELAY_MS;
}

export function getMinutesBefore(occurrence: ReminderOccurrence): number {
  return Math.round((occurrence.prayerTimestampMs - occurrence.triggerTimestampMs) / MINUTE_MS);
}

/** Returns 0 or less if no time is left: a suhoor alarm must ring again before Fajr. */
export function getSnoozeDurationMs(alarm: ReminderOccurrence, nowMs: number): number {
  if (alarm.reminderType !== 'SUHOOR') return SNOOZE_MS;
  return Math.min(SNOOZE_MS, alarm.prayerTimestampMs - MIN_SUHOOR_LEAD_MS - nowMs);
}

export function listReminderActions(occurrence: ReminderOccurrence): ReminderAction[] {
  const { reminderType, origin, triggerTimestampMs, prayerTimestampMs } = occurrence;
  if (reminderType === 'SUHOOR') {
    // A snooze that reaches Fajr would wake the user after suhoor has ended.
    const canSnooze = triggerTimestampMs + SNOOZE_MS < prayerTimestampMs;
    return canSnooze ? ['STOP', 'SNOOZE'] : ['STOP'];
  }
  if (origin === 'TEST') return isAlarm(occurrence) ? ['STOP'] : [];
  if (reminderType === 'ADHAN') return ['STOP', 'SNOOZE', 'PRAYED'];
  return reminderType !== 'REFRESH' && triggerTimestampMs >= prayerTimestampMs ? ['PRAYED'] : [];
}

export function isMutedOn({ mutedThroughDate }: AdhanAudio, date: IsoDate): boolean {
  return mutedThroughDate !== null && date <= mutedThroughDate;
}

/** Fajr falls back to the standard recording. Null means the chime. */
export function findRecording(audio: AdhanAudio, slot: RecordingSlot): Recording | null {
  return audio[slot] ?? audio.standardRecording;
}

export function selectAlarmSound(
  { reminderType, prayer, date }: ReminderOccurrence,
  { adhanSilent }: Settings,
  audio: AdhanAudio,
): AlarmSound {
  // An Adhan before Fajr would be taken for the start of the fast.
  if (reminderType === 'SUHOOR') return { kind: 'CHIME' };
  if (reminderType !== 'ADHAN' || adhanSilent || isMutedOn(audio, date)) return { kind: 'SILENT' };
  const recording = findRecording(audio, prayer === 'FAJR' ? 'fajrRecording' : 'standardRecording');
  return recording ? { kind: 'RECORDING', recording } : { kind: 'CHIME' };
}
