import type {
  AudioPlayer,
  AudioSource,
  PlaybackResult,
} from '../../src/domain/services/AudioPlayer';
import type { PreviewParameters } from '../PreviewParameters';

export interface FakeAudioPlayer extends AudioPlayer {
  /** Every source that was played aloud, in order. */
  playedSources: AudioSource[];
  isPlaying(): boolean;
  /** Ends the current playback, which otherwise continues until it is stopped. */
  endPlayback(result: PlaybackResult): void;
}

/** Makes no sound. `ringer=silent` is a silent phone, and `file=unplayable` fails `canPlay`. */
export function createFakeAudioPlayer({ ringer, file }: PreviewParameters): FakeAudioPlayer {
  const playedSources: AudioSource[] = [];
  let resolveCurrent: ((result: PlaybackResult) => void) | undefined;

  function endPlayback(result: PlaybackResult): void {
    resolveCurrent?.(result);
    resolveCurrent = undefined;
  }

  return {
    playedSources,
    isPlaying: () => resolveCurrent !== undefined,
    endPlayback,
    play(source) {
      endPlayback('STOPPED');
      const result = new Promise<PlaybackResult>((resolve) => (resolveCurrent = resolve));
      const resolveOwn = resolveCurrent;
      if (ringer === 'silent') endPlayback('MUTED');
      else playedSources.push(source);
      return {
        result,
        stop() {
          if (resolveCurrent === resolveOwn) endPlayback('STOPPED');
        },
      };
    },
    canPlay: async () => file !== 'unplayable',
  };
}
