import { isSameReference, type AyahReference } from '../../core/quran/ayahReference';
import type { Bookmark } from '../../core/quran/bookmarkSchema';
import { bookmarkCollection } from '../../data/collections/quran';
import { deleteRecord, saveRecord } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

/** Replaces any bookmark of the same ayah, so that an ayah never has two. */
export function saveBookmark({ repository }: Services, bookmark: Bookmark): Promise<void> {
  return saveRecord(repository, bookmarkCollection, bookmark, (other) =>
    isSameReference(other, bookmark),
  );
}

export function addBookmark(services: Services, { surah, ayah }: AyahReference): Promise<void> {
  const id = services.idGenerator.createId();
  return saveBookmark(services, { id, surah, ayah, createdAt: getTimestamp(services.clock) });
}

export function deleteBookmark({ repository }: Services, bookmark: Bookmark): Promise<void> {
  return deleteRecord(repository, bookmarkCollection, bookmark);
}
