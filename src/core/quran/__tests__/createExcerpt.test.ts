import { createExcerpt } from '../createExcerpt';

it('ends a long text after a whole word, with an ellipsis', () => {
  expect(createExcerpt('one two three', 2)).toBe('one two\u00A0…');
});

it('returns a text of exactly maxWordCount words unchanged', () => {
  expect(createExcerpt('one two', 2)).toBe('one two');
});
