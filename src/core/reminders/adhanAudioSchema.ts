import { z } from 'zod';

import { isoDateSchema } from '../time/isoDate';

export const MAX_RECORDING_MEGABYTES = 20;
export const RECORDING_SLOTS = ['standardRecording', 'fajrRecording'] as const;

const recordingSchema = z.object({
  /** Relative to the app's storage, whose absolute path changes with each iOS update. */
  path: z.string().min(1),
  /** The name of the file that the user chose. */
  name: z.string(),
});

export const adhanAudioSchema = z.object({
  standardRecording: recordingSchema.nullable(),
  fajrRecording: recordingSchema.nullable(),
  /** The last date whose Adhans are muted. */
  mutedThroughDate: isoDateSchema.nullable(),
});

export type Recording = z.infer<typeof recordingSchema>;
export type RecordingSlot = (typeof RECORDING_SLOTS)[number];
export type AdhanAudio = z.infer<typeof adhanAudioSchema>;
