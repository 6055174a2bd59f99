import * as fc from 'fast-check';

import { convertToDecimal, convertToMinorUnits, formatDecimal } from '../decimal';
import { parseAmount } from '../parseAmount';

describe.each(['.', ','])('with the decimal separator "%s"', (separator) => {
  it.each([
    ['', 0],
    ['10,000.50', 10000.5],
    ['10.000,50', 10000.5],
    ['10 000,5', 10000.5],
    ['10\u202F000,500', 10000.5],
    ['10’000.5', 10000.5],
    ['1,00,000', 100000],
    ['1.000.000', 1000000],
    ['١٠٠٠٠٫٥', 10000.5],
    ['١٠٬٠٠٠', 10000],
    ['۱۲۳', 123],
    ['12,5', 12.5],
    ['0,500', 0.5],
    ['.5', 0.5],
    ['$.5', 0.5],
    ['10.', 10],
    ['007', 7],
    ['US$ 15', 15],
    ['15,50 €', 15.5],
    ['Rs. 1,50,000', 150000],
    ['Rp1.500.000', 1500000],
    ['1200 sar', 1200],
    ['\u200F١٥٠ ر.س.\u200F', 150],
    ['10000000000000', 1e13],
  ])('reads "%s" as %d', (text, amount) => {
    expect(parseAmount(text, separator)).toMatchObject({ isValid: true, amount });
  });

  it.each([
    ['-5', 'NEGATIVE'],
    ['$−5', 'NEGATIVE'],
    ['5-', 'NEGATIVE'],
    ['(500)', 'NEGATIVE'],
    ['12abc', 'INVALID_CHARACTER'],
    ['10k', 'INVALID_CHARACTER'],
    ['1e5', 'INVALID_CHARACTER'],
    ['5+5', 'INVALID_CHARACTER'],
    ['$', 'INVALID_CHARACTER'],
    ['.', 'INVALID_CHARACTER'],
    ['1.2.3', 'INVALID_SEPARATOR'],
    ['1,,000', 'INVALID_SEPARATOR'],
    ['1,000.000,5', 'INVALID_SEPARATOR'],
    ['12 34', 'INVALID_SEPARATOR'],
    ['10000000000000.0001', 'TOO_LARGE'],
    ['9'.repeat(40), 'TOO_LARGE'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parseAmount(text, separator)).toEqual({ isValid: false, errorCode });
  });

  it('reads every formatted amount back exactly', () => {
    const amounts = fc.bigInt({ min: 0n, max: 10_000_000_000_000n });
    fc.assert(
      fc.property(amounts, fc.constantFrom(0, 2, 3), (minorUnits, digitCount) => {
        const text = formatDecimal(convertToDecimal(minorUnits, digitCount), digitCount, separator);
        const parsed = parseAmount(text, separator);
        return parsed.isValid && convertToMinorUnits(parsed.decimal, digitCount) === minorUnits;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it.each([
  ['$1,200', '.', 1200],
  ['1,200', ',', 1.2],
  ['1.200', '.', 1.2],
  ['1.200', ',', 1200],
  ['1,200', '٫', 1200],
])('reads the ambiguous "%s" with the separator "%s" as %d', (text, separator, amount) => {
  expect(parseAmount(text, separator)).toMatchObject({ amount });
});

it('keeps digits that a double cannot hold', () => {
  expect(parseAmount('9,999,999,999,999.999', '.')).toMatchObject({ decimal: '9999999999999.999' });
});
