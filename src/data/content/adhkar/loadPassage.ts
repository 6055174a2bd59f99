import { loadSurah } from '../loadSurah';
import type { QuranPassage, Wording } from './Dhikr';
import { BASMALA_TRANSLITERATION, ISTIADHAH } from './quranicAdhkar';

const END_OF_AYAH_SIGN = '\u06DD';
const ARABIC_INDIC_ZERO = 0x0660;

export interface PassageWording extends Wording {
  /** The basmala before the start of a surah, and otherwise the isti'adhah. */
  opening: string;
}

function formatAyahEnd(ayah: number): string {
  const digits = Array.from(String(ayah), (digit) => ARABIC_INDIC_ZERO + Number(digit));
  return `\u00A0${END_OF_AYAH_SIGN}${String.fromCharCode(...digits)}`;
}

/** Reads `passage` from the bundled Quran, verbatim, and adds a numbered sign after each ayah. */
export function loadPassage(passage: QuranPassage, translationId: string): PassageWording {
  const { surah, firstAyah, lastAyah } = passage;
  const ayahs = loadSurah(surah, translationId).ayahs.slice(firstAyah - 1, lastAyah);
  const basmala = firstAyah === 1 ? loadSurah(1, 'none').ayahs[0]?.arabic : undefined;
  const openingTransliteration = basmala ? BASMALA_TRANSLITERATION : ISTIADHAH.transliteration;
  return {
    opening: basmala ?? ISTIADHAH.arabic,
    arabic: ayahs.map(({ arabic }, index) => arabic + formatAyahEnd(firstAyah + index)).join(' '),
    transliteration: `${openingTransliteration}\n${passage.transliteration}`,
    meaning: ayahs.map(({ translation }) => translation).join(' '),
  };
}
