import { splitHighlights } from '../splitHighlights';
import { buildWordIndex, searchWordIndex } from '../wordIndex';

it('ranks the exact phrase, then the phrase in longer words, then scattered words', () => {
  const index = buildWordIndex(['night and the day', 'the nightly prayer', 'by the night', 'day']);
  expect(searchWordIndex(index, ['the', 'night'])).toEqual([2, 1, 0]);
});

it('does not match words across two texts', () => {
  expect(searchWordIndex(buildWordIndex(['by the', 'night']), ['the', 'night'])).toEqual([]);
});

it('does not match the middle of a Latin word', () => {
  expect(searchWordIndex(buildWordIndex(['delight', 'light']), ['light'])).toEqual([1]);
});

it('highlights matching words and keeps the text unchanged', () => {
  expect(
    splitHighlights('Light upon light, a delight.', 'LIGHT').filter(({ text }) => text),
  ).toEqual([
    { text: 'Light', isHighlighted: true },
    { text: ' upon ', isHighlighted: false },
    { text: 'light', isHighlighted: true },
    { text: ', a delight.', isHighlighted: false },
  ]);
});
