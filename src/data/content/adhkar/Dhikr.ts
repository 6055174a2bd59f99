import type { AdhkarSession, DhikrId } from '../../../core/adhkar/dhikrCountSchema';
import type { adhkar } from '../../../core/i18n/en/adhkar';

export interface Wording {
  arabic: string;
  transliteration: string;
  meaning: string;
}

/** A reference into the bundled Quran. `firstAyah` and `lastAyah` are inclusive. */
export interface QuranPassage {
  surah: number;
  firstAyah: number;
  lastAyah: number;
  transliteration: string;
}

export interface DhikrSource {
  book: keyof typeof adhkar.books;
  /** A hadith number, or `volume/page` for a book that is cited by page. */
  number?: string;
}

interface DhikrMetadata {
  repeat: number;
  sources: DhikrSource[];
}

type DhikrText = { wording: Wording } | { passage: QuranPassage };

export type DhikrDefinition = DhikrMetadata &
  (DhikrText | { wordings: Record<AdhkarSession, Wording> });

/** One item of the morning or evening list. */
export type Dhikr = { id: DhikrId } & DhikrMetadata & DhikrText;
