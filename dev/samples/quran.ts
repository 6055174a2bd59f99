import { listReferences, type AyahReference } from '../../src/core/quran/ayahReference';
import { applyReadMark, EMPTY_PROGRESS } from '../../src/core/quran/quranProgress';
import {
  bookmarkCollection,
  quranProgressDocument,
  readerPreferencesDocument,
} from '../../src/data/collections/quran';
import type { SampleContext } from './SampleContext';

const READ_MARKS = [
  { surah: 1, ayah: 7 },
  { surah: 18, ayah: 10 },
  { surah: 2, ayah: 255 },
];
const BOOKMARKS: (AyahReference & { note?: string })[] = [
  { surah: 2, ayah: 255, note: 'Learn this by heart with Maryam before Ramadan.' },
  { surah: 13, ayah: 28 },
  { surah: 94, ayah: 5, note: 'For the hard weeks.' },
];
const DAYS_PER_BOOKMARK = 10;
const BOOKMARK_AYAH_INTERVAL = 17;

export function addQuranSamples({
  dates,
  today,
  parameters,
  createId,
  addRecords,
  setDocument,
}: SampleContext): void {
  const extraBookmarks = listReferences()
    .filter((_, index) => index % BOOKMARK_AYAH_INTERVAL === 0)
    .slice(0, Math.floor(dates.length / DAYS_PER_BOOKMARK));
  const createdAt = `${today}T06:30:00.000Z`;
  addRecords(
    bookmarkCollection,
    [...BOOKMARKS, ...extraBookmarks].map((bookmark) => ({
      ...bookmark,
      id: createId(),
      createdAt,
    })),
  );
  setDocument(quranProgressDocument, READ_MARKS.reduce(applyReadMark, EMPTY_PROGRESS));
  if (parameters.quranTextScale) {
    setDocument(readerPreferencesDocument, { textScalePercent: Number(parameters.quranTextScale) });
  }
}
