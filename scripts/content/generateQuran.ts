import { createHafs, type Juz } from 'quran-meta';

import { listReferences, SURAH_COUNT } from '../../src/core/quran/ayahReference';
import { buildWordIndex } from '../../src/core/quran/wordIndex';
import type { QuranMetadata } from '../../src/data/content/quranMetadata';
import { buildSurahIndex } from './buildSurahIndex';
import {
  readSourceAyahs,
  readSourceSurahs,
  readSourceTranslation,
  TRANSLATION_FILES,
} from './readQuranSources';
import { writeGeneratedFile } from './writeGeneratedFile';

const OUTPUT_DIRECTORY = 'src/data/content/generated/quran';
const JUZ_COUNT = 30;
const SAJDAH_SIGN = '\u06e9';
const NON_ASCII_PATTERN = /[^ -~]/g;
const REFERENCES = listReferences();

/**
 * Hermes stores a string that has any non-ASCII character as UTF-16. An English text with curly
 * quotes is therefore about half the size as escaped JSON.
 */
function formatArrayExpression(texts: string[], isLatinScript: boolean): string {
  const json = JSON.stringify(texts);
  if (!isLatinScript) return json;
  const escapedJson = json.replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `JSON.parse(${JSON.stringify(escapedJson)})`;
}

/** Writes a module of one function per surah, so that opening a surah evaluates no other. */
function writeTextModule(textId: string, texts: string[]): void {
  if (texts.length !== REFERENCES.length) {
    throw new Error(`text ${textId} has ${texts.length} entries, expected ${REFERENCES.length}`);
  }
  const loaders = Array.from({ length: SURAH_COUNT }, (_, surahIndex) => {
    const surahTexts = texts.filter((_text, index) => REFERENCES[index]?.surah === surahIndex + 1);
    return `() => ${formatArrayExpression(surahTexts, textId.startsWith('en-'))},\n`;
  });
  writeGeneratedFile(
    `${OUTPUT_DIRECTORY}/${textId}.js`,
    `module.exports = [\n${loaders.join('')}];\n`,
  );
}

function createMetadata(arabicTexts: string[]): QuranMetadata {
  const hafs = createHafs();
  return {
    surahs: readSourceSurahs().map(({ name, revelationType }) => ({
      arabicName: name,
      revelationPlace: revelationType === 'Meccan' ? 'MAKKAH' : 'MADINAH',
    })),
    juzStarts: Array.from({ length: JUZ_COUNT }, (_, index) => {
      const [surah, ayah] = hafs.getJuzMeta((index + 1) as Juz).first;
      return { surah, ayah };
    }),
    // Taken from the text, so that a marker always agrees with the sign that the reader sees.
    sajdahs: REFERENCES.filter((_, index) => arabicTexts[index]?.includes(SAJDAH_SIGN)),
  };
}

function writeJsonFile(name: string, value: unknown): void {
  writeGeneratedFile(`${OUTPUT_DIRECTORY}/${name}.json`, JSON.stringify(value));
}

/** Writes the Arabic text, the translations, their search indices and the metadata. */
export function generateQuran(): void {
  const ayahs = readSourceAyahs();
  const arabicTexts = ayahs.map(({ text }) => text);
  writeTextModule('arabic', arabicTexts);
  writeJsonFile('arabic.index', buildWordIndex(ayahs.map(({ textSimple }) => textSimple)));
  for (const [translationId, fileName] of Object.entries(TRANSLATION_FILES)) {
    const texts = readSourceTranslation(fileName);
    writeTextModule(translationId, texts);
    writeJsonFile(`${translationId}.index`, buildWordIndex(texts));
  }
  writeJsonFile('metadata', createMetadata(arabicTexts));
  writeJsonFile('surahIndex', buildSurahIndex());
}
