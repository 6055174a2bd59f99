import { normalizeSearchText } from '../normalizeSearchText';

it.each([
  ['accents', 'São Paulo', 'sao paulo'],
  ['a Turkish dotted capital I', 'İSTANBUL', 'istanbul'],
  ['a Turkish dotless i', 'Diyarbakır', 'diyarbakir'],
  ['letters without a decomposition', 'Tromsø Łódź Gießen', 'tromso lodz giessen'],
  ['apostrophes and ayn signs', "N'Djamena Şan‘ā’ Qurʾan", 'ndjamena sana quran'],
  ['punctuation and spaces', '  Stoke-on-Trent,  (UK) ', 'stoke on trent uk'],
  ['Arabic vowel marks', 'مَكَّة', 'مكه'],
  ['hamza and wasla on alef', 'أبها إربد آسفي ٱلله', 'ابها اربد اسفي الله'],
  ['Persian letter variants', 'کراچی', 'كراچي'],
  ['the tatweel', 'دبـــي', 'دبي'],
  ['the Arabic comma and direction marks', '\u200fلندن،كندا', 'لندن كندا'],
  ['digits', 'Sector 3', 'sector 3'],
  ['text without letters', ' ?! ', ''],
])('normalises %s', (_description, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
