import { CALCULATION_METHODS } from '../settings/settingsSchema';
import type { AsrMethod, CalculationMethod, Settings } from '../settings/settingsSchema';

export interface MethodSuggestion {
  method: CalculationMethod;
  asr: AsrMethod;
}

const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, string[]>> = {
  ISNA: ['US', 'CA'],
  EGYPT: ['EG', 'SD', 'SS', 'LY', 'SY', 'LB'],
  UMM_AL_QURA: ['YE', 'BH'],
  KARACHI: ['PK', 'IN', 'BD', 'AF'],
  SAUDI_ARABIA: ['SA'],
  MOONSIGHTING_COMMITTEE: ['GB'],
  TURKEY: ['TR'],
  DUBAI: ['AE'],
  QATAR: ['QA'],
  KUWAIT: ['KW'],
  SINGAPORE: ['SG', 'BN'],
  MALAYSIA: ['MY'],
  INDONESIA: ['ID'],
  TEHRAN: ['IR'],
};

/** Turkey is absent because its national timetable prints the standard Asr. */
const HANAFI_COUNTRY_CODES = ['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ', 'KG', 'TJ', 'TM'];

/** `countryCode` is ISO 3166-1 alpha-2. An empty or unlisted code gives MWL and the standard Asr. */
export function suggestMethods(countryCode: string): MethodSuggestion {
  const method = CALCULATION_METHODS.find((candidate) =>
    COUNTRY_CODES_BY_METHOD[candidate]?.includes(countryCode),
  );
  return {
    method: method ?? 'MWL',
    asr: HANAFI_COUNTRY_CODES.includes(countryCode) ? 'HANAFI' : 'STANDARD',
  };
}

/** Returns the method to offer after a move to `countryCode`, or null if there is none. */
export function suggestMethodChange(
  previous: Pick<Settings, 'countryCode' | 'method'>,
  countryCode: string,
): CalculationMethod | null {
  if (countryCode === '' || countryCode === previous.countryCode) return null;
  const { method } = suggestMethods(countryCode);
  return method === previous.method ? null : method;
}
