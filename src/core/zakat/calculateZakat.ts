import { getMinorUnitDigits } from './currencies';
import { convertToDecimal, convertToMinorUnits, multiplyDecimals, type Decimal } from './decimal';
import { ASSET_FIELDS, mapAmountFields, type ZakatInput } from './zakatSchema';

const ZAKAT_RATE: Decimal = '0.025';

export interface ZakatResult {
  assets: Decimal;
  /** Negative if the debts exceed the assets. */
  net: Decimal;
  isDue: boolean;
  result: Decimal;
}

export function calculateZakat(input: ZakatInput): ZakatResult {
  const digitCount = getMinorUnitDigits(input.currency);
  const minorUnits = mapAmountFields((field) => convertToMinorUnits(input[field], digitCount));
  const assetMinorUnits = ASSET_FIELDS.reduce((sum, field) => sum + minorUnits[field], 0n);
  const netMinorUnits = assetMinorUnits - minorUnits.debts;
  const net = convertToDecimal(netMinorUnits, digitCount);
  const isDue = netMinorUnits >= minorUnits.nisab;
  return {
    assets: convertToDecimal(assetMinorUnits, digitCount),
    net,
    isDue,
    result: multiplyDecimals(isDue ? net : '0', ZAKAT_RATE, digitCount),
  };
}
