export type AudioSource = 'CHIME' | { uri: string };

/** `MUTED`: the device is silent, or a call holds the audio. `FAILED`: the source is unplayable. */
export type PlaybackResult = 'COMPLETED' | 'STOPPED' | 'MUTED' | 'FAILED';

export interface Playback {
  /** Never rejects. */
  result: Promise<PlaybackResult>;
  /** Has no effect once the playback has ended. */
  stop(): void;
}

export interface AudioPlayer {
  /** Plays `source` once, in place of any other playback. Respects the device's silent mode. */
  play(source: AudioSource): Playback;
  /** Loads the file at `uri` without playing it. */
  canPlay(uri: string): Promise<boolean>;
}
