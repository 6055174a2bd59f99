import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as ExpoAudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';

import type {
  AudioPlayer,
  AudioSource,
  Playback,
  PlaybackResult,
} from '../domain/services/AudioPlayer';

/** On a silent phone, or without audio focus, `play()` returns and no event follows. */
const START_TIMEOUT_MS = 5000;
/** A short interruption, such as another app's notification, pauses and then resumes. */
const PAUSE_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 5000;
const LOAD_POLL_INTERVAL_MS = 100;

function releasePlayer(player: ExpoAudioPlayer): void {
  player.pause();
  player.release();
}

function startPlayback(source: AudioSource): Playback {
  let player: ExpoAudioPlayer | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;
  let resolveResult: (result: PlaybackResult) => void;
  const result = new Promise<PlaybackResult>((resolve) => (resolveResult = resolve));

  function endPlayback(playbackResult: PlaybackResult): void {
    if (hasEnded) return;
    hasEnded = true;
    clearTimeout(timer);
    resolveResult(playbackResult);
    if (player) releasePlayer(player);
  }

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => endPlayback('MUTED'), timeoutMs);
  }

  async function playSource(): Promise<void> {
    // The mode is app-wide. iOS rejects background playback that respects the silent switch.
    await setAudioModeAsync({
      playsInSilentMode: false,
      shouldPlayInBackground: Platform.OS === 'android',
      interruptionMode: 'doNotMix',
    });
    if (hasEnded) return;
    player = createAudioPlayer(source === 'CHIME' ? require('../../assets/chime.wav') : source);
    // The player reports its status twice a second while it plays.
    player.addListener('playbackStatusUpdate', ({ error, didJustFinish, playing }) => {
      if (error) endPlayback('FAILED');
      else if (didJustFinish) endPlayback('COMPLETED');
      else if (playing && !hasEnded) restartTimer(PAUSE_TIMEOUT_MS);
    });
    restartTimer(START_TIMEOUT_MS);
    player.play();
  }

  playSource().catch(() => endPlayback('FAILED'));
  return { result, stop: () => endPlayback('STOPPED') };
}

/** Polls, because the player can finish loading before a listener is attached. */
async function canPlay(uri: string): Promise<boolean> {
  const player = createAudioPlayer({ uri });
  try {
    for (let elapsedMs = 0; elapsedMs < LOAD_TIMEOUT_MS; elapsedMs += LOAD_POLL_INTERVAL_MS) {
      if (player.isLoaded && player.duration > 0) return true;
      await new Promise<void>((resolve) => setTimeout(resolve, LOAD_POLL_INTERVAL_MS));
    }
    return false;
  } finally {
    player.release();
  }
}

export function createNativeAudioPlayer(): AudioPlayer {
  let currentPlayback: Playback | undefined;
  return {
    play(source) {
      currentPlayback?.stop();
      currentPlayback = startPlayback(source);
      return currentPlayback;
    },
    canPlay,
  };
}
