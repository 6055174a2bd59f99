import { SURAH_COUNT } from '../../core/quran/ayahReference';

export interface AyahText {
  /** Tanzil's Uthmani text. Display it verbatim: Unicode normalisation reorders its marks. */
  arabic: string;
  /** Empty if `translationId` is `none`. */
  translation: string;
}

/** One function per surah, which returns the text of each of its ayahs. */
type TextModule = (() => string[])[];

const TRANSLATION_LOADERS: Record<string, () => TextModule> = {
  'en-pickthall': () => require('./generated/quran/en-pickthall'),
  'en-itani': () => require('./generated/quran/en-itani'),
  'en-yusufali': () => require('./generated/quran/en-yusufali'),
  'ur-kanzuliman': () => require('./generated/quran/ur-kanzuliman'),
};

/** Each row of a result list reads its surah, which must be parsed only once. */
const surahTextCache = new Map<TextModule[number], string[]>();

function readSurahTexts(textModule: TextModule, surah: number): string[] {
  const readTexts = textModule[surah - 1];
  if (!readTexts) throw new RangeError(`surah ${surah} is out of range 1..${SURAH_COUNT}`);
  const texts = surahTextCache.get(readTexts) ?? readTexts();
  surahTextCache.set(readTexts, texts);
  return texts;
}

export function loadArabicTexts(surah: number): string[] {
  return readSurahTexts(require('./generated/quran/arabic'), surah);
}

/** Empty if `translationId` is `none`. */
export function loadTranslationTexts(surah: number, translationId: string): string[] {
  if (translationId === 'none') return [];
  const loadModule = TRANSLATION_LOADERS[translationId];
  if (!loadModule) throw new Error(`translationId "${translationId}" is unknown`);
  return readSurahTexts(loadModule(), surah);
}

/** Returns the ayahs of `surah`. The basmala is an ayah only in surah 1. */
export function loadSurah(surah: number, translationId: string): { ayahs: AyahText[] } {
  const arabicTexts = loadArabicTexts(surah);
  const translations = loadTranslationTexts(surah, translationId);
  return {
    ayahs: arabicTexts.map((arabic, index) => ({ arabic, translation: translations[index] ?? '' })),
  };
}
