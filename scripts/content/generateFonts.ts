import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '../../src/presentation/theme/typography';
import { writeGeneratedFile } from './writeGeneratedFile';

const OUTPUT_DIRECTORY = 'src/presentation/theme/generated';

/** The system font draws any other character. */
const CODE_POINT_RANGES = [
  [0x0020, 0x04ff], // Latin, combining marks, Greek and Cyrillic
  [0x1e00, 0x1eff], // Latin letters of transliteration and Vietnamese
  [0x2000, 0x22ff], // Punctuation, currencies, arrows and operators
] as const;
/** Omits Inter's stylistic alternates. */
const LAYOUT_FEATURES = ['calt', 'case', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];
/** Kept beside the default name records: the licence, its address and the typographic names. */
const NAME_IDS = [13, 14, 16, 17];

/** Writes each weight of Inter with only the glyphs that the app can show. */
export async function generateFonts(): Promise<void> {
  const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  );
  for (const family of Object.values(FONT_FAMILIES.en)) {
    const weight = family.replace('Inter_', '');
    const font = readFileSync(require.resolve(`@expo-google-fonts/inter/${weight}/${family}.ttf`));
    const subset = await subsetFont(font, characters.join(''), {
      keepFeatures: LAYOUT_FEATURES,
      preserveNameIds: NAME_IDS,
    });
    writeGeneratedFile(`${OUTPUT_DIRECTORY}/${family}.ttf`, subset);
  }
}
