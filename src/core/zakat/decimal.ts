/**
 * An exact decimal such as `10000.5`, without grouping. Amounts are not numbers, because 10^13 with
 * three decimals exceeds the 2^53 integers that a double holds exactly.
 */
export type Decimal = string;

export function countFractionDigits(value: Decimal): number {
  return value.split('.')[1]?.length ?? 0;
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

/** Returns `value` × 10^`digitCount`. Further fraction digits are truncated. */
export function convertToMinorUnits(value: Decimal, digitCount: number): bigint {
  const [integer, fraction = ''] = value.split('.');
  return BigInt(`${integer}${fraction.padEnd(digitCount, '0').slice(0, digitCount)}`);
}

/** The result has exactly `digitCount` fraction digits. */
export function convertToDecimal(minorUnits: bigint, digitCount: number): Decimal {
  if (minorUnits < 0n) return `-${convertToDecimal(-minorUnits, digitCount)}`;
  const digits = String(minorUnits).padStart(digitCount + 1, '0');
  return digitCount === 0 ? digits : `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
}

/** Multiplies non-negative decimals, and rounds half up to `digitCount` fraction digits. */
export function multiplyDecimals(first: Decimal, second: Decimal, digitCount: number): Decimal {
  const product = BigInt(first.replace('.', '')) * BigInt(second.replace('.', ''));
  const divisor = getPowerOfTen(countFractionDigits(first) + countFractionDigits(second));
  const minorUnits = (2n * product * getPowerOfTen(digitCount) + divisor) / (2n * divisor);
  return convertToDecimal(minorUnits, digitCount);
}

/** Groups thousands, and pads the fraction to at least `digitCount` digits. */
export function formatDecimal(
  value: Decimal,
  digitCount: number,
  decimalSeparator: string,
): string {
  if (value.startsWith('-')) {
    // The left-to-right isolate keeps the sign first without reordering the text around it.
    return `\u2066−${formatDecimal(value.slice(1), digitCount, decimalSeparator)}\u2069`;
  }
  const [groupMark, decimalMark] = decimalSeparator === ',' ? ['.', ','] : [',', '.'];
  const [integer = '', fraction = ''] = value.split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupMark);
  return [groupedInteger, fraction.padEnd(digitCount, '0')].filter(Boolean).join(decimalMark);
}
