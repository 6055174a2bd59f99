import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { reminders } from '../../../core/i18n/en/reminders';
import {
  MAX_RECORDING_MEGABYTES,
  type RecordingSlot,
} from '../../../core/reminders/adhanAudioSchema';
import { findRecording } from '../../../core/reminders/alarmRules';
import { adhanAudioDocument } from '../../../data/collections/reminders';
import { importRecording, setRecording } from '../../../domain/reminders/recordings';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Footnote } from '../../components/Section';
import { useDocument } from '../../hooks/useDocument';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSoundPreview } from './useSoundPreview';

type SoundError = keyof typeof reminders.sound.errors;

/** Shows and previews the sound that `slot` uses, and imports or removes its recording. */
export function SoundPicker({ slot }: { slot: RecordingSlot }): ReactElement {
  const { t } = useFormatters();
  const services = useServices();
  const audio = useDocument(adhanAudioDocument);
  const saveRecording = useDomainAction(setRecording);
  const [error, setError] = useState<SoundError>();
  const [isImporting, setIsImporting] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const preview = useSoundPreview(setError);
  const recording = findRecording(audio, slot);
  const hasOwnRecording = audio[slot] !== null;
  const name = recording?.name ?? t('reminders.sound.chime');
  const defaultDescription = slot === 'fajrRecording' ? 'sharedDescription' : 'chimeDescription';
  const megabytes = MAX_RECORDING_MEGABYTES;

  function resetPreview(): void {
    preview.stop();
    setError(undefined);
  }

  function togglePreview(): void {
    resetPreview();
    if (!preview.isPlaying) void preview.play(recording);
  }

  async function chooseRecording(): Promise<void> {
    resetPreview();
    setIsImporting(true);
    const result = await importRecording(services, slot).catch(() => 'COPY_FAILED' as const);
    setIsImporting(false);
    if (result !== 'IMPORTED' && result !== 'CANCELLED') setError(result);
  }

  function removeRecording(): void {
    resetPreview();
    setIsConfirmingRemoval(false);
    void saveRecording(slot, null);
  }

  return (
    <View className="gap-3">
      <ListCard>
        <ListRow
          icon={recording ? 'file-audio' : 'bell'}
          title={name}
          isUserText={recording !== null}
          subtitle={t(
            `reminders.sound.${hasOwnRecording ? 'recordingDescription' : defaultDescription}`,
          )}
          trailing={
            <IconButton
              icon={preview.isPlaying ? 'stop' : 'play'}
              variant="primary"
              label={t(`reminders.sound.${preview.isPlaying ? 'stop' : 'play'}`, { name })}
              onPress={togglePreview}
            />
          }
        />
      </ListCard>
      {error && (
        <Notice
          icon="circle-exclamation"
          tone="danger"
          message={t(`reminders.sound.errors.${error}`, { megabytes })}
        />
      )}
      <Button
        variant="tonal"
        icon="folder-open"
        label={t(`reminders.sound.${hasOwnRecording ? 'replace' : 'choose'}`)}
        isBusy={isImporting}
        onPress={chooseRecording}
      />
      {hasOwnRecording ? (
        <Button
          variant="text"
          label={t('reminders.sound.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      ) : (
        <Footnote>{t('reminders.sound.hint', { megabytes })}</Footnote>
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title={t('reminders.sound.removeTitle')}
          message={t('reminders.sound.removeMessage')}
          confirmLabel={t('reminders.sound.remove')}
          onConfirm={removeRecording}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
