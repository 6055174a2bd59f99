import { normalizeDigits } from '../text/parseNumber';
import { isKnownCurrency } from './currencies';
import { convertToMinorUnits, countFractionDigits, type Decimal } from './decimal';

const MAX_AMOUNT: Decimal = '10000000000000';
/** Splits off whatever precedes the number, such as `$` or `Rs.`, and whatever follows it. */
const AFFIX_PATTERN = /^((?:\p{L}\.|[^\d.,٫])*)(.*?)([^\d.,٫]\D*)?$/u;
/** `$`, `US$`, and the usual abbreviations. A multiplier such as `k` or `m` must not match. */
const CURRENCY_SIGN_PATTERN =
  /^([A-Z]{0,2}\p{Sc}|(Rp|Rs|RM|Tk|TL|SR|DH|kr)\.?|[رد]\.[\u0621-\u064A]\.?|ج\.م\.?|ريال|درهم|دينار|جنيه)$/u;
const NEGATIVE_PATTERN = /^\D*[-−–]|[-−–]$|^\(.*\)$/;
/** Thousands (`1,000,000`) or the South Asian lakh and crore (`10,00,000`). */
const GROUPED_INTEGER_PATTERN = /^([1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

export type AmountErrorCode = 'NEGATIVE' | 'INVALID_CHARACTER' | 'INVALID_SEPARATOR' | 'TOO_LARGE';

export type ParsedAmount =
  | {
      isValid: true;
      /** The nearest double. Arithmetic uses `decimal`. */
      amount: number;
      /** Exact, without leading or trailing zeros. */
      decimal: Decimal;
    }
  | { isValid: false; errorCode: AmountErrorCode };

export function isAboveMaxAmount(value: Decimal): boolean {
  const digitCount = countFractionDigits(value);
  return convertToMinorUnits(value, digitCount) > convertToMinorUnits(MAX_AMOUNT, digitCount);
}

function isCurrencyAffix(affix: string): boolean {
  const text = affix.trim();
  return text === '' || CURRENCY_SIGN_PATTERN.test(text) || isKnownCurrency(text.toUpperCase());
}

/** Returns the index of the decimal separator in `text`, or `text.length` if it has none. */
function findDecimalIndex(text: string, decimalSeparator: string): number {
  if (text.includes('٫')) return text.indexOf('٫');
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) !== index) return text.length;
  const isAmbiguous = /^[1-9]\d*[.,]\d{3}$/.test(text);
  const deviceSeparator = decimalSeparator === ',' ? ',' : '.';
  return isAmbiguous && separator !== deviceSeparator ? text.length : index;
}

function isValidInteger(text: string): boolean {
  if (/^\d*$/.test(text) || /^[1-9]\d*\D\d{3}$/.test(text)) return true;
  const hasOneSeparatorType = new Set(text.match(/\D/g)).size === 1;
  return hasOneSeparatorType && GROUPED_INTEGER_PATTERN.test(text.replace(/\D/g, '_'));
}

/** Reads an amount as typed or pasted. Empty `text` is 0. */
export function parseAmount(text: string, decimalSeparator: string): ParsedAmount {
  const normalizedText = normalizeDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s'’٬]+/g, ' ')
    .replaceAll('،', ',')
    .trim();
  if (normalizedText === '') return { isValid: true, amount: 0, decimal: '0' };
  if (NEGATIVE_PATTERN.test(normalizedText)) return { isValid: false, errorCode: 'NEGATIVE' };

  const [, prefix = '', numberText = '', suffix = ''] = AFFIX_PATTERN.exec(normalizedText) ?? [];
  const isNumeric = /\d/.test(numberText) && /^[\d.,٫ ]+$/.test(numberText);
  if (!isNumeric || !isCurrencyAffix(prefix) || !isCurrencyAffix(suffix)) {
    return { isValid: false, errorCode: 'INVALID_CHARACTER' };
  }

  const decimalIndex = findDecimalIndex(numberText, decimalSeparator);
  const integerText = numberText.slice(0, decimalIndex);
  const fractionText = numberText.slice(decimalIndex + 1);
  if (!isValidInteger(integerText) || /\D/.test(fractionText)) {
    return { isValid: false, errorCode: 'INVALID_SEPARATOR' };
  }

  const integer = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionText.replace(/0+$/, '');
  const decimal = fraction ? `${integer}.${fraction}` : integer;
  if (isAboveMaxAmount(decimal)) return { isValid: false, errorCode: 'TOO_LARGE' };
  return { isValid: true, amount: Number(decimal), decimal };
}
