import { compareReferences, type AyahReference } from '../../core/quran/ayahReference';

export interface QuranMetadata {
  surahs: { arabicName: string; revelationPlace: 'MAKKAH' | 'MADINAH' }[];
  /** The first ayah of each juz. */
  juzStarts: AyahReference[];
  sajdahs: AyahReference[];
}

export function loadQuranMetadata(): QuranMetadata {
  return require('./generated/quran/metadata.json');
}

/** Returns the number, 1..30, of the juz that contains `reference`. */
export function findJuz(reference: AyahReference): number {
  const { juzStarts } = loadQuranMetadata();
  return juzStarts.filter((start) => compareReferences(start, reference) <= 0).length;
}
