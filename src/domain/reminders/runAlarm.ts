import { isAlarmLate, selectAlarmSound, type AlarmSound } from '../../core/reminders/alarmRules';
import type { ReminderNotification } from '../../core/reminders/reminderNotificationSchema';
import { MINUTE_MS } from '../../core/time/isoDate';
import type { Playback } from '../services/AudioPlayer';
import type { Services } from '../services/Services';
import { loadNotificationContext } from './createNotification';
import { replaceAlarmWithNotice } from './replaceAlarmWithNotice';

const PLAYBACK_TIMEOUT_MS = 20 * MINUTE_MS;
const SILENT_TIMEOUT_MS = 2 * MINUTE_MS;
/** The suhoor alarm has to wake a sleeper, so its chime repeats for about two minutes. */
const SUHOOR_PLAY_COUNT = 5;

type AlarmOutcome = 'ANSWERED' | 'UNANSWERED';

async function loadAlarmSound(
  services: Services,
  notification: ReminderNotification,
): Promise<AlarmSound> {
  try {
    const { settings, audio } = await loadNotificationContext(services);
    return selectAlarmSound(notification, settings, audio);
  } catch {
    // The storage is unreadable, so the choice made at scheduling time applies.
    return { kind: notification.hasSound ? 'CHIME' : 'SILENT' };
  }
}

/** Publishes the alarm for the screens and plays its sound, until it ends for any reason. */
function presentAlarm(
  { audioPlayer, fileService, reminderStore }: Services,
  notification: ReminderNotification,
  initialSound: AlarmSound,
): Promise<AlarmOutcome> {
  return new Promise((resolve) => {
    let playback: Playback | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasEnded = false;

    function endAlarm(outcome: AlarmOutcome): void {
      if (hasEnded) return;
      hasEnded = true;
      clearTimeout(timer);
      playback?.stop();
      reminderStore.setState({ activeAlarm: null });
      resolve(outcome);
    }

    async function playSound(sound: AlarmSound, playCount: number): Promise<void> {
      const stop = (): void => endAlarm('ANSWERED');
      reminderStore.setState({ activeAlarm: { notification, sound, stop } });
      clearTimeout(timer);
      const timeoutMs = sound.kind === 'SILENT' ? SILENT_TIMEOUT_MS : PLAYBACK_TIMEOUT_MS;
      timer = setTimeout(() => endAlarm('UNANSWERED'), timeoutMs);
      if (sound.kind === 'SILENT') return;

      playback = audioPlayer.play(
        sound.kind === 'CHIME'
          ? 'CHIME'
          : { uri: fileService.getStoredFileUri(sound.recording.path) },
      );
      const result = await playback.result;
      if (hasEnded) return;
      if (result === 'COMPLETED') {
        return playCount > 1 ? playSound(sound, playCount - 1) : endAlarm('UNANSWERED');
      }
      const canUseChime = result === 'FAILED' && sound.kind === 'RECORDING';
      return playSound({ kind: canUseChime ? 'CHIME' : 'SILENT' }, playCount);
    }

    void playSound(initialSound, notification.reminderType === 'SUHOOR' ? SUHOOR_PLAY_COUNT : 1);
  });
}

/**
 * Rings an alarm, and resolves on completion, Stop, Snooze or a timeout. It is the only code that
 * plays an alarm's sound. On Android it is the foreground service's task.
 */
export async function runAlarm(
  services: Services,
  notification: ReminderNotification,
): Promise<void> {
  if (!isAlarmLate(notification, services.clock.getNowMs())) {
    const sound = await loadAlarmSound(services, notification);
    const { activeAlarm } = services.reminderStore.getState();
    if (activeAlarm?.notification.id === notification.id) return;
    activeAlarm?.stop();
    if ((await presentAlarm(services, notification, sound)) === 'ANSWERED') return;
  }
  await replaceAlarmWithNotice(services, notification);
}
