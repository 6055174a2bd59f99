import { formatReference, listReferences } from '../../../core/quran/ayahReference';
import { loadSurah } from '../loadSurah';
import { searchQuran } from '../searchQuran';

function findReferences(query: string, translationId = 'en-pickthall') {
  return searchQuran(query, translationId).map(formatReference);
}

it.each([
  ['الصلاة', '2:3'],
  ['الصلاه', '2:3'],
  ['الصَّلَاةَ', '2:3'],
  ['الرحمن', '55:1'],
  ['الرحمان', '55:1'],
  ['آمنوا بالله ورسوله', '4:136'],
  ['يؤمنون بالغيب', '2:3'],
  ['ذلك الكتاب', '2:2'],
  ['هذا البلد', '90:1'],
  ['ولكن لا يشعرون', '2:12'],
  ['لا إله إلا هو الحي القيوم', '2:255'],
  ['السموات والأرض', '2:255'],
  ['السماوات والأرض', '2:255'],
  ['أولئك على هدى', '2:5'],
  ['مئة عام', '2:259'],
  ['أهلة', '2:189'],
  ['هؤلاء', '2:31'],
  ['داود', '2:251'],
  ['رؤوف رحيم', '9:128'],
  ['مسؤولا', '17:36'],
  ['إسرائيل', '2:40'],
  ['قل هو الله أحد', '112:1'],
])('finds %s in %s', (query, expectedReference) => {
  expect(findReferences(query, 'none')).toContain(expectedReference);
});

it('keeps words apart that differ by an alef', () => {
  expect(findReferences('كتاب')).not.toContain('2:183');
});

it.each(['2:255', '2 255', '٢:٢٥٥', '۲:۲۵۵', ' 2 : 255 '])('finds the reference %s', (query) => {
  expect(findReferences(query)).toEqual(['2:255']);
});

it.each(['', ' ', 'a', '.*', '((', '2:300', '🙂', 'xyzzy'])('finds nothing for "%s"', (query) => {
  expect(findReferences(query)).toEqual([]);
});

it.each(['en-pickthall', 'en-itani', 'en-yusufali'])(
  'finds every ayah with a word in %s',
  (translationId) => {
    const texts = Array.from(
      { length: 114 },
      (_, index) => loadSurah(index + 1, translationId).ayahs,
    ).flat();
    const expectedReferences = listReferences()
      .filter((_, index) => /\bmercy/i.test(texts[index]?.translation ?? ''))
      .map(formatReference);
    expect(findReferences('Mercy', translationId).sort()).toEqual(expectedReferences.sort());
  },
);

it('finds an ayah by its whole translation', () => {
  const query = loadSurah(2, 'en-pickthall').ayahs[281]?.translation ?? '';
  expect(findReferences(query)[0]).toBe('2:282');
});

it('searches the Urdu translation only while it is chosen', () => {
  expect(findReferences('جن اور آدمی', 'ur-kanzuliman')).toContain('114:6');
  expect(findReferences('جن اور آدمی', 'en-pickthall')).toEqual([]);
});
