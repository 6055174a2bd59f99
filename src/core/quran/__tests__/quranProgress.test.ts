import { applyReadMark, EMPTY_PROGRESS, quranProgressSchema } from '../quranProgress';

function applyMarks(...marks: [surah: number, ayah: number][]) {
  return marks.map(([surah, ayah]) => ({ surah, ayah })).reduce(applyReadMark, EMPTY_PROGRESS);
}

it('does not count the surahs before the marked one', () => {
  expect(applyMarks([18, 10])).toMatchObject({ lastSurah: 18, lastAyah: 10, ayahsRead: 10 });
});

it('counts each ayah once', () => {
  expect(applyMarks([18, 10], [1, 7], [18, 25], [1, 7]).ayahsRead).toBe(32);
});

it('moves the position back without reducing the count', () => {
  expect(applyMarks([2, 255], [2, 5])).toMatchObject({ lastAyah: 5, ayahsRead: 255 });
});

it.each([
  { lastSurah: 1, lastAyah: 8 },
  { lastSurah: 1, lastAyah: null },
  { readAyahCounts: { 1: 8 } },
  { readAyahCounts: { 115: 1 } },
  { readAyahCounts: { '01': 1 } },
])('rejects stored progress with %j', (fields) => {
  expect(quranProgressSchema.safeParse({ ...EMPTY_PROGRESS, ...fields }).success).toBe(false);
});
