import { findNextUnfinishedIndex, hasSkippedDhikr, type CountedDhikr } from '../adhkarProgress';

const ADHKAR: CountedDhikr[] = [
  { id: 'ikhlas', repeat: 3 },
  { id: 'falaq', repeat: 3 },
  { id: 'nas', repeat: 3 },
];

test('treats a partly counted dhikr as unfinished', () => {
  expect(findNextUnfinishedIndex(ADHKAR, { ikhlas: 3, falaq: 2 })).toBe(1);
});

test('skips finished adhkar after previousIndex', () => {
  expect(findNextUnfinishedIndex(ADHKAR, { falaq: 3 }, 0)).toBe(2);
});

test('does not return to a dhikr before previousIndex', () => {
  expect(findNextUnfinishedIndex(ADHKAR, { nas: 3 }, 2)).toBe(-1);
});

test.each([
  [{}, false],
  [{ ikhlas: 3, falaq: 1 }, false],
  [{ ikhlas: 3, falaq: 2, nas: 3 }, true],
  [{ ikhlas: 3, falaq: 3, nas: 3 }, false],
])('hasSkippedDhikr with the counts %j is %s', (counts, expected) => {
  expect(hasSkippedDhikr(ADHKAR, counts)).toBe(expected);
});
