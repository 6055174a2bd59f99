import { createExcerpt, matchesFilter, parseSearchTerms } from '../journalSearch';

function matchesQuery(query: string, text: string, prompt?: string) {
  const record = { id: 'a', date: '2027-01-11', text, prompt };
  return matchesFilter(record, { terms: parseSearchTerms(query) });
}

it.each([
  ['case and accents', 'CAFE', 'At the café'],
  ['apostrophes', 'dua', 'A long du’a'],
  ['Arabic marks and hamza forms', 'احسان', 'الإِحْسَان'],
  ['the order of terms', 'walk fajr', 'After Fajr, a walk'],
])('ignores %s', (_description, query, text) => {
  expect(matchesQuery(query, text)).toBe(true);
});

it('requires every term', () => {
  expect(matchesQuery('walk isha', 'After Fajr, a walk')).toBe(false);
});

it('searches the prompt', () => {
  expect(matchesQuery('heart', 'Calm', 'How is your heart today?')).toBe(true);
});

it('searches an emoji literally', () => {
  expect([matchesQuery('🌙', 'New moon 🌙'), matchesQuery('🌙', 'New moon')]).toEqual([
    true,
    false,
  ]);
});

it('starts an excerpt five words before the first match', () => {
  expect(createExcerpt('1 2 3 4 5 6\n7 Fajr, 8', ['fajr'])).toEqual([
    { text: '… 3 4 5 6 7 ', isMatch: false },
    { text: 'Fajr,', isMatch: true },
    { text: ' 8', isMatch: false },
  ]);
});

it('bounds the excerpt of a text without spaces', () => {
  expect(createExcerpt('a'.repeat(50_000), [])).toEqual([
    { text: 'a'.repeat(200), isMatch: false },
  ]);
});

it('finds a match far into a text', () => {
  expect(createExcerpt(`${'a '.repeat(100)}Fajr`, ['fajr'])).toEqual([
    { text: '… a a a a a ', isMatch: false },
    { text: 'Fajr', isMatch: true },
  ]);
});
