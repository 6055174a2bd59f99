import type { AyahReference } from '../../core/quran/ayahReference';
import { applyReadMark, type QuranProgress } from '../../core/quran/quranProgress';
import { quranProgressDocument } from '../../data/collections/quran';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function markReadTo({ repository }: Services, reference: AyahReference): Promise<void> {
  return updateDocument(repository, quranProgressDocument, (progress) =>
    applyReadMark(progress, reference),
  );
}

export function replaceProgress({ repository }: Services, progress: QuranProgress): Promise<void> {
  return updateDocument(repository, quranProgressDocument, progress);
}
