import { useEffect, useState } from 'react';

import type { Recording } from '../../../core/reminders/adhanAudioSchema';
import type { Playback } from '../../../domain/services/AudioPlayer';
import { useServices } from '../../hooks/useServices';

interface SoundPreview {
  isPlaying: boolean;
  /** Null plays the chime. */
  play(recording: Recording | null): Promise<void>;
  stop(): void;
}

/** Plays a sound until it ends, is stopped or the component unmounts. */
export function useSoundPreview(onError: (error: 'MUTED' | 'FAILED') => void): SoundPreview {
  const { audioPlayer, fileService } = useServices();
  const [playback, setPlayback] = useState<Playback>();
  useEffect(() => () => playback?.stop(), [playback]);
  return {
    isPlaying: playback !== undefined,
    async play(recording) {
      const nextPlayback = audioPlayer.play(
        recording ? { uri: fileService.getStoredFileUri(recording.path) } : 'CHIME',
      );
      setPlayback(nextPlayback);
      const result = await nextPlayback.result;
      setPlayback((current) => (current === nextPlayback ? undefined : current));
      if (result === 'MUTED' || result === 'FAILED') onError(result);
    },
    stop: () => playback?.stop(),
  };
}
