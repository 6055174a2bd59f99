import { parseDecimalNumber, parseWholeNumber } from '../parseNumber';

it.each([
  [' 42 ', 42],
  ['٣٣', 33],
  ['۹۹', 99],
  ['\u200F٨', 8],
  ['', null],
  ['-1', null],
  ['1.5', null],
  ['1e3', null],
])('parseWholeNumber(%j) returns %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

it.each([
  ['51.5074', 51.5074],
  ['-0,1278', -0.1278],
  ['−33.8', -33.8],
  ['٢١٫٤', 21.4],
  ['.5', 0.5],
  ['1,000.5', null],
  ['-', null],
])('parseDecimalNumber(%j) returns %s', (text, expected) => {
  expect(parseDecimalNumber(text)).toBe(expected);
});
