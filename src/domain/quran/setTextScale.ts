import { readerPreferencesDocument } from '../../data/collections/quran';
import { updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';

export function setTextScale({ repository }: Services, textScalePercent: number): Promise<void> {
  return updateDocument(repository, readerPreferencesDocument, { textScalePercent });
}
