import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculatePrayerTimes } from '../../../core/prayer/calculatePrayerTimes';
import { TIME_NAME_BY_PRAYER, type Prayer } from '../../../core/prayer/prayerNames';
import {
  createUniformPreferences,
  MAX_MINUTES_BEFORE,
  REMINDER_MODES,
  type PrayerReminder,
  type ReminderPreference,
} from '../../../core/reminders/prayerReminderSchema';
import { hasLocation } from '../../../core/settings/settingsSchema';
import { MINUTE_MS } from '../../../core/time/isoDate';
import { reminderPreferencesDocument } from '../../../data/collections/reminders';
import { updateReminderPreferences } from '../../../domain/reminders/updateReminderSettings';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClockValue';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { ModeOptions } from './ModeOptions';

const MINUTE_STEP = 5;

function TimePreview({ prayer, mode, minutesBefore }: PrayerReminder): ReactElement | null {
  const { t, formatTime } = useFormatters();
  const settings = useSettings();
  const today = useToday();
  if (!hasLocation(settings) || mode === 'OFF') return null;
  const prayerTimestampMs = calculatePrayerTimes(today, settings)[TIME_NAME_BY_PRAYER[prayer]];
  const key = mode === 'ADHAN' && minutesBefore > 0 ? 'ADVANCE' : mode;
  return (
    <Footnote>
      {t(`reminders.prayer.preview.${key}`, {
        time: formatTime(prayerTimestampMs),
        noticeTime: formatTime(prayerTimestampMs - minutesBefore * MINUTE_MS),
      })}
    </Footnote>
  );
}

interface PrayerReminderSheetProps {
  prayer: Prayer;
  onClose: () => void;
}

/** Each change is saved at once. */
export function PrayerReminderSheet({ prayer, onClose }: PrayerReminderSheetProps): ReactElement {
  const { t, formatTimeName } = useFormatters();
  const preference = useDocument(reminderPreferencesDocument)[prayer];
  const savePreferences = useDomainAction(updateReminderPreferences);
  const { mode, minutesBefore } = preference;
  const minutesText =
    mode === 'ADHAN' && minutesBefore === 0
      ? t('reminders.prayer.noNotice')
      : t('reminders.prayer.minutes', { minutes: minutesBefore });

  function changePreference(changes: Partial<ReminderPreference>): void {
    void savePreferences({ [prayer]: { ...preference, ...changes } });
  }

  async function applyToAllPrayers(): Promise<void> {
    if (await savePreferences(createUniformPreferences(preference))) onClose();
  }

  return (
    <Sheet
      title={formatTimeName(TIME_NAME_BY_PRAYER[prayer])}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.actions.done')} onPress={onClose} />
          <Button
            variant="text"
            label={t('reminders.prayer.applyToAll')}
            onPress={applyToAllPrayers}
          />
        </>
      }
    >
      <ModeOptions
        modes={REMINDER_MODES}
        value={mode}
        onChange={(nextMode) => changePreference({ mode: nextMode })}
      />
      {mode !== 'OFF' && (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-2 ps-1">
            <Text variant="rowTitle">{t(`reminders.prayer.minutesBefore.${mode}`)}</Text>
            <Stepper
              label={t(`reminders.prayer.minutesBefore.${mode}`)}
              value={minutesBefore}
              valueText={minutesText}
              min={0}
              max={MAX_MINUTES_BEFORE}
              step={MINUTE_STEP}
              onChange={(minutes) => changePreference({ minutesBefore: minutes })}
            />
          </View>
          <TimePreview prayer={prayer} {...preference} />
        </View>
      )}
    </Sheet>
  );
}
