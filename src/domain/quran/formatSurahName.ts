import type { Language } from '../../core/i18n/languages';
import { formatReference, type AyahReference } from '../../core/quran/ayahReference';
import { getSurah } from '../../data/content/getSurah';

export function formatSurahName(surah: number, language: Language): string {
  const { arabicName, transliteration } = getSurah(surah);
  return language === 'ar' ? arabicName : transliteration;
}

/** Returns, for example, `Al-Baqarah 2:255`. */
export function formatPosition(reference: AyahReference, language: Language): string {
  return `${formatSurahName(reference.surah, language)} ${formatReference(reference)}`;
}
