import {
  MAX_RECORDING_MEGABYTES,
  type Recording,
  type RecordingSlot,
} from '../../core/reminders/adhanAudioSchema';
import { adhanAudioDocument } from '../../data/collections/reminders';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export const RECORDINGS_DIRECTORY = 'recordings';
const MAX_RECORDING_BYTES = MAX_RECORDING_MEGABYTES * 1024 * 1024;

export type ImportResult = 'IMPORTED' | 'CANCELLED' | 'TOO_LARGE' | 'UNPLAYABLE';

/** Deletes the previous file only once the change is stored. Null returns `slot` to its default. */
export async function setRecording(
  { repository, fileService }: Services,
  slot: RecordingSlot,
  recording: Recording | null,
): Promise<void> {
  const previousRecording = (await repository.load(adhanAudioDocument))[slot];
  await updateDocument(repository, adhanAudioDocument, { [slot]: recording });
  await repository.flush();
  if (previousRecording) await fileService.deleteStoredFile(previousRecording.path);
}

/** Lets the user pick a file, and copies it into the app's storage. A refusal changes nothing. */
export async function importRecording(
  services: Services,
  slot: RecordingSlot,
): Promise<ImportResult> {
  const { fileService, audioPlayer, idGenerator } = services;
  const file = await fileService.pickFile('audio/*');
  if (!file) return 'CANCELLED';
  try {
    if (file.sizeBytes > MAX_RECORDING_BYTES) return 'TOO_LARGE';
    if (!(await audioPlayer.canPlay(file.uri))) return 'UNPLAYABLE';
    // iOS selects the decoder by the extension.
    const extension = /\.[a-z0-9]+$/i.exec(file.name)?.[0] ?? '';
    const path = `${RECORDINGS_DIRECTORY}/${idGenerator.createId()}${extension}`;
    await fileService.storeFile(file, path);
    await setRecording(services, slot, { path, name: file.name });
    return 'IMPORTED';
  } finally {
    await fileService.deletePickedFile(file);
  }
}
