import type { ReactElement } from 'react';

import { RECORDING_SLOTS, type RecordingSlot } from '../../../core/reminders/adhanAudioSchema';
import { findRecording, isMutedOn } from '../../../core/reminders/alarmRules';
import { adhanAudioDocument } from '../../../data/collections/reminders';
import { setMutedUntilTomorrow } from '../../../domain/reminders/updateReminderSettings';
import { updateSettings } from '../../../domain/settings/updateSettings';
import { ListCard } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { SwitchRow } from '../../components/SwitchRow';
import { TIME_ICONS } from '../../components/timeIcons';
import { useToday } from '../../hooks/useClockValue';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { SoundPicker } from './SoundPicker';

export function AdhanSoundSettings(): ReactElement {
  const { t } = useFormatters();
  const { adhanSilent } = useSettings();
  const audio = useDocument(adhanAudioDocument);
  const today = useToday();
  const saveSettings = useDomainAction(updateSettings);
  const saveMute = useDomainAction(setMutedUntilTomorrow);

  function describeSound(slot: RecordingSlot): string {
    const name = findRecording(audio, slot)?.name ?? t('reminders.sound.chime');
    const isShared = slot === 'fajrRecording' && audio.fajrRecording === null;
    return isShared ? t('reminders.sound.sameAsOthers', { name }) : name;
  }

  return (
    <ListCard>
      {RECORDING_SLOTS.map((slot) => (
        <SheetRow
          key={slot}
          icon={slot === 'fajrRecording' ? TIME_ICONS.fajr : 'volume-high'}
          title={t(`reminders.sound.${slot}`)}
          subtitle={describeSound(slot)}
          renderSheet={(onClose) => (
            <Sheet title={t(`reminders.sound.${slot}`)} onClose={onClose}>
              <SoundPicker slot={slot} />
            </Sheet>
          )}
        />
      ))}
      <SwitchRow
        icon="volume-xmark"
        title={t('reminders.silent.title')}
        subtitle={t('reminders.silent.subtitle')}
        value={adhanSilent}
        onChange={(value) => saveSettings({ adhanSilent: value })}
      />
      {!adhanSilent && (
        <SwitchRow
          icon="hourglass-half"
          title={t('reminders.mute.title')}
          subtitle={t('reminders.mute.subtitle')}
          value={isMutedOn(audio, today)}
          onChange={saveMute}
        />
      )}
    </ListCard>
  );
}
