import { createHash } from 'node:crypto';

import { listFontCodePoints } from '../../../../test/listFontCodePoints';
import { ADHKAR_SESSIONS, type AdhkarSession } from '../../../core/adhkar/dhikrCountSchema';
import { listAdhkar } from '../adhkar/listAdhkar';
import { loadPassage } from '../adhkar/loadPassage';
import { ISTIADHAH } from '../adhkar/quranicAdhkar';
import { loadSurah } from '../loadSurah';
import { TASBIH_PHRASES } from '../tasbihPhrases';

const VOWEL_MARKS = /[\u064B-\u0652]/g;

function calculateChecksum(lines: string[]) {
  return createHash('sha256').update(lines.join('\n')).digest('hex');
}

function listWrittenAdhkar(session: AdhkarSession) {
  return listAdhkar(session).filter((dhikr) => 'wording' in dhikr);
}

function listPassages(session: AdhkarSession) {
  return listAdhkar(session).filter((dhikr) => 'passage' in dhikr);
}

const writtenTexts = [
  ...ADHKAR_SESSIONS.flatMap(listWrittenAdhkar).map(({ wording }) => wording),
  ...Object.values(TASBIH_PHRASES),
  ISTIADHAH,
].map(({ arabic }) => arabic);

// The checksums are of `<count> <letters>` lines from Seen Arabic's adhkar database, sorted, with
// U+FDFA written out.
test.each([
  ['MORNING', 26, '8fcb6fb989ecdda35d068f6e4d95e0b4ce843d106b7fe248e209d310c4db2219'],
  ['EVENING', 24, '1974973e4ac59239bdba5b90e022c27c6e7c0801443ed08c0f2c5c3816ac92a0'],
] as const)('%s has the letters and counts of the reference', (session, length, checksum) => {
  const lines = listWrittenAdhkar(session).map(
    ({ repeat, wording }) =>
      `${repeat} ${wording.arabic.replace(VOWEL_MARKS, '').replaceAll('،', '')}`,
  );
  expect(listAdhkar(session)).toHaveLength(length);
  expect(calculateChecksum(lines.sort())).toBe(checksum);
});

// A change of this checksum needs a new comparison with the sources in docs/adhkar.md.
test('the vowel marks are those that were compared with the sources', () => {
  expect(calculateChecksum(writtenTexts)).toBe(
    '91187b6ab64be5c024d11cfa2b87b2a2c253c43e2ee9181177a1bba3f1ccb713',
  );
});

test('every consonant has a vowel mark or a sukun', () => {
  // Long vowels, and the article's lam before a doubled letter, carry no mark.
  const unmarkedLetters =
    /[اآى]|(?<=\u064F\u0651?)و|(?<=\u0650\u0651?)ي|ل(?=.[\u064B-\u0650]\u0651)/g;
  const incompleteWords = writtenTexts
    .flatMap((text) => text.normalize('NFC').split(' '))
    .filter((word) =>
      /[\u0621-\u064A](?![\u064B-\u0652])/.test(word.replace(unmarkedLetters, '_')),
    );
  expect(incompleteWords).toEqual([]);
});

test('the Quran font has a glyph for every code point', () => {
  const passageTexts = listPassages('EVENING')
    .map(({ passage }) => loadPassage(passage, 'none'))
    .flatMap(({ opening, arabic }) => [opening, arabic]);
  const fontCodePoints = listFontCodePoints();
  const characters = new Set([...writtenTexts, ...passageTexts].join(''));
  expect([...characters].filter((text) => !fontCodePoints.has(text.charCodeAt(0)))).toEqual([]);
});

test.each([
  ['MORNING', ['2:255-255 x1', '112:1-4 x3', '113:1-5 x3', '114:1-6 x3']],
  ['EVENING', ['2:255-255 x1', '2:285-286 x1', '112:1-4 x3', '113:1-5 x3', '114:1-6 x3']],
] as const)('%s refers to the expected ayahs', (session, expectedReferences) => {
  const references = listPassages(session).map(
    ({ passage, repeat }) => `${passage.surah}:${passage.firstAyah}-${passage.lastAyah} x${repeat}`,
  );
  expect(references).toEqual(expectedReferences);
});

describe('loadPassage', () => {
  const passage = { surah: 2, firstAyah: 285, lastAyah: 286, transliteration: '' };

  test('returns each ayah verbatim, followed by its number', () => {
    const { ayahs } = loadSurah(2, 'none');
    expect(loadPassage(passage, 'none').arabic).toBe(
      `${ayahs[284]?.arabic}\u00A0\u06DD٢٨٥ ${ayahs[285]?.arabic}\u00A0\u06DD٢٨٦`,
    );
  });

  test('opens a passage inside a surah with the isti‘adhah', () => {
    expect(loadPassage(passage, 'none').opening).toBe(ISTIADHAH.arabic);
  });

  test('opens a whole surah with 1:1', () => {
    const { opening } = loadPassage({ ...passage, surah: 112, firstAyah: 1, lastAyah: 4 }, 'none');
    expect(opening).toBe(loadSurah(1, 'none').ayahs[0]?.arabic);
  });
});

test.each(ADHKAR_SESSIONS)('every %s item has its three texts and a source', (session) => {
  const incompleteAdhkar = listAdhkar(session).filter((dhikr) => {
    const { arabic, transliteration, meaning } =
      'passage' in dhikr ? loadPassage(dhikr.passage, 'en-pickthall') : dhikr.wording;
    return [arabic, transliteration, meaning, dhikr.sources].some(({ length }) => length === 0);
  });
  expect(incompleteAdhkar).toEqual([]);
});
